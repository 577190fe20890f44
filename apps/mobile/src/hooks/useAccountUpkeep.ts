import { listBonusHistory } from '@kids-store/core';
import { QueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { profileQuery } from '~/api/account';
import { bonusCardQuery, renewCard } from '~/api/bonus';
import { reload } from '~/api/queries';
import { queryClient } from '~/api/queryClient';
import { keepCard, useKeptCard, wantNewCode } from '~/store/bonusCard';
import { updateUser, useSession } from '~/store/session';

const followProfile = () =>
  new QueryObserver(queryClient, { ...profileQuery, notifyOnChangeProps: ['data'] }).subscribe(
    ({ data }) => data && updateUser(data)
  );

const followCard = () =>
  new QueryObserver(queryClient, {
    ...bonusCardQuery,
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  }).subscribe(({ data, dataUpdatedAt }) => {
    const { card } = useKeptCard.getState();
    if (!data) return;
    keepCard(data, dataUpdatedAt);
    if (card && card.balance !== data.balance) void reload(listBonusHistory);
  });

/** Fetches the profile and the card at launch, at sign-in and on each return to the foreground. */
export function useAccountUpkeep(): void {
  const userId = useSession(({ user }) => user?.id);
  useEffect(() => {
    if (!userId) return;
    wantNewCode();
    const stops = [followProfile(), followCard()];
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void renewCard();
    });
    return () => {
      stops.forEach((stop) => stop());
      foreground.remove();
    };
  }, [userId]);
}
