import type { Notifications } from './types';

// The browser's own notices need a service worker on phones, so the app shows them itself.
export const notifications: Notifications = {
  onTap: () => () => {},
  ask: async () => {},
  allowed: async () => false,
  show: async () => {},
  clear: async () => {},
};
