import { getHealth } from '@kids-store/core';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '~/store/connection';
import { API_URL } from './address';
import { queryClient } from './queryClient';

const RECHECK_MS = 2000;

let recheck: ReturnType<typeof setTimeout> | undefined;

/** Probes the server soon. The pause keeps one failing address from starting a loop of reloads. */
export function recheckConnection(): void {
  recheck ??= setTimeout(() => {
    recheck = undefined;
    void NetInfo.refresh();
  }, RECHECK_MS);
}

/** Follows the network and the foreground, and reloads what is on screen when either returns. */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: API_URL + getHealth.path,
    reachabilityMethod: 'GET',
    // Android's own answer is about Google's servers, not the shop's.
    useNativeReachability: false,
    reachabilityShortTimeout: 3000,
    // Any reply is a connection. NetInfo's events repeat its last verdict, so only a probe says so.
    reachabilityTest: async () => {
      useConnection.setState({ online: true });
      return true;
    },
  });
  const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const lost = isConnected === false || isInternetReachable === false;
    if (lost) useConnection.setState({ online: false });
  });
  const stopReloads = useConnection.subscribe(({ online }, before) => {
    if (!online || before.online) return;
    // Prices reload by themselves.
    void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.priced });
  });
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of network to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopNetwork();
    stopReloads();
    foreground.remove();
  };
}
