import type { ProductCard } from '@kids-store/core';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Loaded } from '~/components/Loaded';
import { Skeleton } from '~/components/Skeleton';
import '~/services/coveredScreens';
import { ProductTile, TileBone, useTileWidth } from './ProductTile';

const NO_ANCHOR = { disabled: true };
const keyOf = (card: ProductCard) => card.id;

interface Pages {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  refetch: () => unknown;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface Props {
  query: Pages;
  cards: ProductCard[];
  header?: ReactNode;
  empty: ReactNode;
  sizes?: string[];
  ref?: Ref<FlashListRef<ProductCard>>;
}

function GridBones({ count, pulsing = true }: { count: number; pulsing?: boolean }) {
  const width = useTileWidth();
  const Frame = pulsing ? Skeleton : View;
  return (
    <Frame className="flex-row flex-wrap gap-3 px-4 py-1.5">
      {Array.from({ length: count }, (_, i) => (
        <TileBone key={i} width={width} />
      ))}
    </Frame>
  );
}

/** Two columns of cards that load their next page well before the end. */
export function ProductGrid({ query, cards, header, empty, sizes, ref }: Props) {
  const { t } = useTranslation();
  const width = useTileWidth();
  const renderCard = useCallback<ListRenderItem<ProductCard>>(
    ({ item, index }) => (
      <View className={`grow py-1.5 ${index % 2 ? 'pl-1.5' : 'pl-4'}`}>
        <ProductTile card={item} width={width} sizes={sizes} />
      </View>
    ),
    [width, sizes]
  );
  const loadMore = async () => {
    if (!query.hasNextPage) return;
    // During a reload the first call only waits for it, since cancelling it would keep old prices.
    if (query.isFetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };
  const more =
    query.isFetchNextPageError && !query.isFetching ? (
      <Button kind="soft" label={t('catalogue.loadMore')} onPress={loadMore} className="m-4" />
    ) : (
      // The footer is mounted all the time, and a pulse there would cost every frame.
      <GridBones count={2} pulsing={false} />
    );

  return (
    <FlashList
      ref={ref}
      data={cards}
      numColumns={2}
      keyExtractor={keyOf}
      renderItem={renderCard}
      drawDistance={500}
      maintainVisibleContentPosition={NO_ANCHOR}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={query.hasNextPage ? more : <View className="h-3" />}
      ListEmptyComponent={
        <Loaded query={query} skeleton={<GridBones count={6} />}>
          {() => empty}
        </Loaded>
      }
    />
  );
}
