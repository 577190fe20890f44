import { addFavourite, listFavouriteIds, listFavourites, removeFavourite } from '@kids-store/core';
import { MutationObserver } from '@tanstack/react-query';
import { usePendingHearts } from '~/store/hearts';
import { call } from './client';
import { UNKEPT } from './prices';
import { pagedQuery, reload, routeQuery } from './queries';
import { queryClient } from './queryClient';

export const favouriteIdsQuery = routeQuery(listFavouriteIds, {});

export const favouritesQuery = { ...pagedQuery(listFavourites, { query: {} }), ...UNKEPT };

/** Shows the heart at once, sends a product's taps in order, and takes it back on a failure. */
export function saveFavourite(productId: string, saved: boolean): Promise<unknown> {
  const mutationKey = [addFavourite.path, productId];
  return new MutationObserver(queryClient, {
    mutationKey,
    scope: { id: mutationKey.join() },
    mutationFn: () => call(saved ? addFavourite : removeFavourite, { params: { productId } }),
    onMutate: () => usePendingHearts.setState({ [productId]: saved }),
    onSuccess: () => reload(listFavouriteIds, listFavourites),
    onSettled: () => {
      const lastTap = queryClient.isMutating({ mutationKey }) <= 1;
      if (lastTap) usePendingHearts.setState({ [productId]: undefined });
    },
  }).mutate();
}
