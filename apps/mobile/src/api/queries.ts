import { PAGE_SIZE, type Route, type RouteInput, type RouteReply } from '@kids-store/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './queryClient';

const metaOf = (route: Route) => ({ priced: route.priced, personal: route.access !== 'public' });

/** React Query's options for a route that only reads. */
export function routeQuery<R extends Route>(route: R, input: RouteInput<R>) {
  return queryOptions<RouteReply<R>>({
    queryKey: [route.path, input],
    queryFn: () => call(route, input),
    meta: metaOf(route),
  });
}

type PagedRoute = Route & Required<Pick<Route, 'query' | 'reply'>>;

/** The same for a route that comes in pages. */
export function pagedQuery<R extends PagedRoute>(route: R, input: RouteInput<R>) {
  const { query } = input as { query?: object };
  return infiniteQueryOptions({
    queryKey: [route.path, input, 'pages'],
    queryFn: ({ pageParam: page }) => call(route, { ...input, query: { ...query, page } }),
    initialPageParam: 1,
    getNextPageParam: (last, _, page) =>
      page * PAGE_SIZE < (last as { total: number }).total ? page + 1 : undefined,
    meta: metaOf(route),
  });
}

/** Reloads whatever was read from these routes. */
export const reload = (...routes: Route[]) =>
  Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
