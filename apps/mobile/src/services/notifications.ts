import * as Native from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '~/localization/i18n';
import type { Notifications } from './types';

const CHANNEL = 'orders';

// Without a handler, a notice raised while the app is open is not shown.
Native.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Native.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('account.notifications.title'),
    importance: Native.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  onTap(handler) {
    const take = (response: Native.NotificationResponse | null) => {
      const orderId = response?.notification.request.content.data?.orderId;
      if (typeof orderId !== 'string') return;
      Native.clearLastNotificationResponse();
      handler(orderId);
    };
    take(Native.getLastNotificationResponse());
    const taps = Native.addNotificationResponseReceivedListener(take);
    return () => taps.remove();
  },
  async ask() {
    // Android shows its prompt only once a channel exists.
    await ensureChannel();
    await Native.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  allowed: async () => (await Native.getPermissionsAsync()).granted,
  async show({ orderId, title, body }) {
    await ensureChannel();
    await Native.scheduleNotificationAsync({
      content: { title, body, data: { orderId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  clear: () => Native.dismissAllNotificationsAsync(),
};
