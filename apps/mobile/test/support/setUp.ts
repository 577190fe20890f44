import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { appStateEvents } from './phone';

AppState.addEventListener = (_, listener) => appStateEvents.add(listener);

// The first render of a screen loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  __esModule: true,
}));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./phone').netInfo);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-brightness', () => jest.requireActual('./phone').brightness);
jest.mock('expo-notifications', () => jest.requireActual('./phone').notifications);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: jest.requireActual('./phone').constants,
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
jest.mock('expo-linking', () => ({ createURL: (path) => `kidsstore://${path}` }));
jest.mock('expo-application', () => ({ applicationId: 'test.kidsstore' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View };
});

// Nothing is laid out here, and FlashList draws only what it has measured room for.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(200, 200),
  };
});

// Every store is noted, so that each test can start from the state of a new process.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { stores } = jest.requireActual('./phone');
  const create = (initial) => {
    const store = zustand.create(initial);
    stores.push(store);
    return store;
  };
  return { ...zustand, create: (initial) => (initial ? create(initial) : create) };
});
