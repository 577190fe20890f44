import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { bonusCardQuery } from '~/api/bonus';
import { setFullBrightness } from '~/services/brightness';
import { useKeptCard } from '~/store/bonusCard';
import { useOnline } from '~/store/connection';

const POLL_MS = 3000;
/** A balance older than this is shown with its time. */
const FRESH_MS = 60_000;

function useFullBrightness(wanted: boolean) {
  useEffect(() => {
    if (!wanted) return;
    setFullBrightness(AppState.currentState !== 'background');
    const foreground = AppState.addEventListener('change', (state) =>
      setFullBrightness(state === 'active')
    );
    return () => {
      foreground.remove();
      setFullBrightness(false);
    };
  }, [wanted]);
}

function useNow(ticking: boolean) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!ticking) return;
    const tick = () => setNow(Date.now());
    const first = setTimeout(tick);
    const timer = setInterval(tick, POLL_MS);
    return () => {
      clearTimeout(first);
      clearInterval(timer);
    };
  }, [ticking]);
  return now;
}

/** The kept card, shown at once. While it is on screen it follows the till and lights the screen. */
export function useOpenCard() {
  const card = useKeptCard((state) => state.card);
  const focused = useIsFocused();
  const online = useOnline();
  const now = useNow(focused);
  const query = useQuery({
    ...bonusCardQuery,
    enabled: focused,
    staleTime: 0,
    refetchInterval: online && POLL_MS,
  });
  useFullBrightness(focused && card !== null);

  const stale = !online || query.isError || now - (card?.seenAt ?? now) > FRESH_MS;
  return {
    query: { ...query, data: card ?? undefined },
    online,
    stale,
    // A code that the server has just issued is good, whatever the phone's clock says.
    expired: stale && card !== null && now >= Date.parse(card.qrExpiresAt),
  };
}
