import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { signIn } from '~/api/account';
import { http } from '~/api/http';
import { queryClient } from '~/api/queryClient';
import { App } from '~/App';
import { tokenStorage } from '~/services/tokenStorage';
import { appStateEvents, netInfo, phone, resetPhone, stores } from './phone';
import { createStandIn } from './standIn';

// Importing this file gives each test a new phone, a new shop and fake timers.

export { phone };

/** The stand-in that the app talks to in the current test. */
export let server: ReturnType<typeof createStandIn>;

let mounted = false;

/** Lets `ms` pass on the app's clock, and everything due in that time finish. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Ends the process: what is in memory goes, and what is on disk stays. */
export async function closeApp() {
  cleanup();
  mounted = false;
  await jest.advanceTimersByTimeAsync(2500);
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of stores) store.setState(store.getInitialState(), true);
  queryClient.clear();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(disk);
}

/** Launches the whole app, at a deep link's `path` and signed in `as` a shopper if given. */
export async function renderApp({ path = '', as = '' } = {}) {
  if (as) await signIn(as);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `kidsstore://${path}` : null);
  render(<App />);
  mounted = true;
  // The first wait reads the disk and mounts the screens, and the second answers their requests.
  await wait();
  await wait(200);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateEvents.emit(state));
  await wait();
}

export async function setConnected(connected) {
  phone.connected = server.network.up = connected;
  if (mounted) await act(netInfo.refresh);
  await wait();
}

/** Taps the control with this name, once it shows. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
}

export const openTab = (name) => press(new RegExp(name), 'tab');

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  server = createStandIn();
  http.defaults.adapter = server.adapter;
});

afterEach(async () => {
  await closeApp();
  await tokenStorage.write(null);
  await AsyncStorage.clear();
  resetPhone();
});
