import { useQuery } from '@tanstack/react-query';
import { promotionsQuery } from '~/api/promotions';
import { shopInfoQuery } from '~/api/shop';
import { useKeptFresh } from './useKeptFresh';

/** The running promotions. The time zone that their dates need loads beside them. */
export function usePromotions() {
  useQuery(shopInfoQuery);
  const promotions = useQuery(promotionsQuery);
  useKeptFresh(promotions);
  return promotions;
}
