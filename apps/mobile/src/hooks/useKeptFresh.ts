import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

const EVERY_MS = 60_000;
const REST_PER_PAGE_MS = 5000;

type Query = Pick<UseQueryResult, 'dataUpdatedAt'> & {
  refetch: (options: { cancelRefetch: boolean }) => unknown;
};

/**
 * Reloads a query when its screen is shown again, and every minute that it stays, since the shop
 * can change a price at any time. A long list is reloaded less often.
 */
export function useKeptFresh({ dataUpdatedAt, refetch }: Query, pages = 1): void {
  const navigation = useNavigation();
  const refresh = useEffectEvent(() => {
    const rested = dataUpdatedAt > 0 && Date.now() - dataUpdatedAt > (pages - 1) * REST_PER_PAGE_MS;
    if (rested && navigation.isFocused()) refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    const timer = setInterval(() => refresh(), EVERY_MS);
    const stopListening = navigation.addListener('focus', () => refresh());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [navigation]);
}
