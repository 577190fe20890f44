import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { productQuery } from '~/api/catalogue';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { useOpenedCard, type OpenedCard } from '~/store/openedCard';
import { openingVariant } from './openingVariant';

export function useProduct(id: string) {
  const query = useQuery(productQuery(id));
  useKeptFresh(query);
  const [tapped] = useState(useOpenedCard.getState);
  const opened: OpenedCard = tapped.card?.id === id ? tapped : {};
  const [chosenId, choose] = useState<string>();

  const variants = query.data?.variants ?? [];
  const variant = variants.find(({ id }) => id === chosenId) ?? openingVariant(variants, opened);
  // Once shown, a size stays chosen even when a reload changes the prices or the stock.
  if (variant && variant.id !== chosenId) choose(variant.id);

  return { query, variant, choose, card: query.isFetched ? undefined : opened.card };
}
