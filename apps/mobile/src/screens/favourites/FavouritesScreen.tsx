import { useInfiniteQuery } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { favouritesQuery } from '~/api/favourites';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { ProductGrid } from '~/components/product/ProductGrid';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { cardsOf } from '~/hooks/useProducts';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { openTab } from '~/navigation/navigator';
import { usePendingHearts } from '~/store/hearts';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(favouritesQuery);
  const { data } = query;
  useKeptFresh(query, data?.pages.length);
  const pending = usePendingHearts();
  const cards = useMemo(
    () => (data ? cardsOf(data).filter(({ id }) => pending[id] !== false) : []),
    [data, pending]
  );
  return (
    <Screen tab="Account" header={<TitleBar title={t('catalogue.favourites')} />}>
      <ProductGrid
        query={query}
        cards={cards}
        empty={
          <EmptyState
            icon={Heart}
            title={t('catalogue.noFavourites')}
            hint={t('catalogue.noFavouritesHint')}>
            <Button label={t('common.toCatalogue')} onPress={() => openTab('Catalogue')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
