import { getOrder, type Order, type OrderStatus } from '@kids-store/core';
import { QueryObserver } from '@tanstack/react-query';
import { useConnection } from '~/store/connection';
import { persistedStore } from '~/store/persisted';
import { onSessionEvent } from '~/store/sessionEvents';
import { call } from './client';
import { hasStatus } from './errors';
import { openOrdersQuery } from './orders';
import { queryClient } from './queryClient';

const POLL_MS = { withOrders: 10_000, without: 60_000 };

/** The last status seen of each order under way. Null until the shopper's first list. */
const useWatched = persistedStore<{ statuses: Record<string, OrderStatus> | null }>(
  'watchedOrders',
  { statuses: null }
);

onSessionEvent(() => useWatched.setState({ statuses: null }));

const forget = (id: string) =>
  useWatched.setState(({ statuses }) => {
    const { [id]: _, ...others } = statuses ?? {};
    return { statuses: others };
  });

/** Polls the orders under way while the app is open, and reports each change of status once. */
export function watchOrders(onChange: (order: Order) => void): () => void {
  let stopped = false;

  function note(order: Order) {
    const { statuses } = useWatched.getState();
    // Offline, a reply is a saved copy and may be older than what was seen.
    if (stopped || !useConnection.getState().online) return;
    if (statuses?.[order.id] === order.status) return;
    if (order.status === 'delivered' || order.status === 'cancelled') {
      if (!statuses?.[order.id]) return;
      forget(order.id);
    } else useWatched.setState({ statuses: { ...statuses, [order.id]: order.status } });
    onChange(order);
  }

  function compare(open: Order[]) {
    const { statuses } = useWatched.getState();
    if (!statuses) {
      const first = Object.fromEntries(open.map(({ id, status }) => [id, status]));
      return useWatched.setState({ statuses: first });
    }
    open.forEach(note);
    for (const id of Object.keys(statuses)) {
      if (open.some((order) => order.id === id)) continue;
      // On any other failure the order stays watched, and the next poll asks again.
      call(getOrder, { params: { id } }).then(note, (error) => hasStatus(error, 404) && forget(id));
    }
  }

  const unsubscribe = new QueryObserver(queryClient, {
    ...openOrdersQuery,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.total ? POLL_MS.withOrders : POLL_MS.without),
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  }).subscribe(({ data }) => data && compare(data.items));

  return () => {
    stopped = true;
    unsubscribe();
  };
}
