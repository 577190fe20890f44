// The phone that the tests run on: its state, and the native modules that read and change it.

const newPhone = () => ({
  connected: true,
  /** The user's setting, and what the app has put over it. */
  systemBrightness: 0.3,
  brightness: 0.3,
  keychain: new Map(),
  notificationPermission: 'undetermined',
  notificationAnswer: 'granted',
  channels: [],
  notices: [],
  lastTap: null,
});

export const phone = newPhone();

export const constants = { expoConfig: { extra: {} } };

export const stores = [];

export function resetPhone() {
  Object.assign(phone, newPhone());
  constants.expoConfig.extra = {};
}

function emitter() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

export const appStateEvents = emitter();
export const tapEvents = emitter();
const networkEvents = emitter();

let netInfoSettings;

export const netInfo = {
  configure: jest.fn((settings) => (netInfoSettings = settings)),
  addEventListener(listener) {
    listener({ isConnected: phone.connected, isInternetReachable: null });
    return networkEvents.add(listener).remove;
  },
  async refresh() {
    const reached = phone.connected && (await netInfoSettings?.reachabilityTest({ status: 200 }));
    networkEvents.emit({ isConnected: phone.connected, isInternetReachable: reached });
  },
};

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const brightness = {
  getBrightnessAsync: async () => phone.brightness,
  setBrightnessAsync: async (level) => void (phone.brightness = level),
  async restoreSystemBrightnessAsync() {
    const { Platform } = jest.requireActual('react-native');
    if (Platform.OS === 'android') phone.brightness = phone.systemBrightness;
  },
};

const permission = () => ({
  status: phone.notificationPermission,
  granted: phone.notificationPermission === 'granted',
  canAskAgain: phone.notificationPermission === 'undetermined',
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id) => void phone.channels.push(id),
  getPermissionsAsync: async () => permission(),
  requestPermissionsAsync: jest.fn(async () => {
    phone.notificationPermission = phone.notificationAnswer;
    return permission();
  }),
  scheduleNotificationAsync: async (request) => void phone.notices.push(request),
  dismissAllNotificationsAsync: async () => void (phone.notices = []),
  addNotificationResponseReceivedListener: tapEvents.add,
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
};
