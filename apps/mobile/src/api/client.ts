import {
  getBonusCard,
  getCart,
  getMe,
  previewDeletion,
  suggestSearches,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@kids-store/core';
import { useConnection } from '~/store/connection';
import { keepPage, keptPage } from '~/store/pageCache';
import { useSession } from '~/store/session';
import { sendAuthorised } from './authorised';
import { ApiError, isOffline } from './errors';
import { addressOf, send, type Parts } from './http';

/** The first three have stores of their own, and an old copy of the others would mislead. */
const NEVER_KEPT: Route[] = [getMe, getCart, getBonusCard, previewDeletion, suggestSearches];

const request = <R extends Route>(route: R, parts: Parts) =>
  route.access === 'public' ? send(route, parts) : sendAuthorised(route, parts);

async function readThroughCache<R extends Route>(route: R, parts: Parts) {
  const ownerNow = () => (route.access === 'public' ? null : useSession.getState().user?.id);
  const owner = ownerNow();
  if (owner === undefined) return request(route, parts);

  const page = { owner, address: addressOf(route, parts) };
  const kept = async () => {
    const reply = await keptPage<RouteReply<R>>(page);
    return owner === ownerNow() ? reply : undefined;
  };
  const atOnce = useConnection.getState().online ? undefined : await kept();
  if (atOnce) return atOnce;
  try {
    if (owner !== ownerNow()) throw new ApiError(0);
    const reply = await request(route, parts);
    if (owner === ownerNow()) keepPage(page, reply, { basic: !parts.params && !parts.query });
    return reply;
  } catch (error) {
    const reply = isOffline(error) ? await kept() : undefined;
    if (!reply) throw error;
    // A saved page never shows without the banner.
    useConnection.setState({ online: false });
    return reply;
  }
}

/** Calls a route of the contract. Without a connection, a read gets the phone's last copy. */
export function call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteReply<R>> {
  const parts = input as Parts;
  const kept = route.method === 'GET' && !NEVER_KEPT.includes(route);
  return kept ? readThroughCache(route, parts) : request(route, parts);
}
