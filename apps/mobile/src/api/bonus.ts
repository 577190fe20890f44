import { getBonusCard, listBonusHistory } from '@kids-store/core';
import { pagedQuery, routeQuery } from './queries';

/** Screens read the card from `useKeptCard`, which follows this query and works offline. */
export const bonusCardQuery = routeQuery(getBonusCard, {});

export const bonusHistoryQuery = { ...pagedQuery(listBonusHistory, { query: {} }), staleTime: 0 };
