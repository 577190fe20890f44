import { isFinished } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { orderQuery } from '~/api/orders';

const POLL_MS = 15_000;

/** An order, followed while it is under way. */
export const useOrder = (id: string) =>
  useQuery({
    ...orderQuery(id),
    refetchInterval: ({ state: { data } }) => (data && !isFinished(data.status) ? POLL_MS : false),
  });
