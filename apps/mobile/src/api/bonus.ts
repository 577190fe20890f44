import { getBonusCard, listBonusHistory } from '@kids-store/core';
import { wantNewCode } from '~/store/bonusCard';
import { pagedQuery, reload, routeQuery } from './queries';

/** Screens read the card from `useKeptCard`, which follows this query and works offline. */
export const bonusCardQuery = routeQuery(getBonusCard, {});

export const bonusHistoryQuery = { ...pagedQuery(listBonusHistory, { query: {} }), staleTime: 0 };

/** Fetches the card, and puts its new code on screen. */
export function renewCard(): Promise<unknown> {
  wantNewCode();
  return reload(getBonusCard);
}
