import { FlatList, View } from 'react-native';
import type { ListQuery } from '~/api/catalogue';
import { Shelf } from '~/components/Shelf';
import { Skeleton } from '~/components/Skeleton';
import { cardsOf, useProducts } from '~/hooks/useProducts';
import { push } from '~/navigation/navigator';
import { ProductTile, TileBone, useTileWidth } from './ProductTile';

const SHOWN = 12;

interface Props {
  title: string;
  query: ListQuery;
  /** A product to leave out. */
  except?: string;
}

/** The start of a list as one scrolling row. With nothing to show it takes no room. */
export function ProductShelf({ title, query, except }: Props) {
  const { data, isPending } = useProducts(query);
  // A little narrower than in the grid, so that the next card peeps in.
  const width = useTileWidth() - 14;
  const cards = data ? cardsOf(data).filter(({ id }) => id !== except) : [];
  if (!isPending && cards.length === 0) return null;
  return (
    <Shelf title={title} onSeeAll={() => push('ProductList', query)}>
      {isPending ? (
        <Skeleton className="flex-row gap-3 overflow-hidden px-4">
          {[0, 1, 2].map((i) => (
            <TileBone key={i} width={width} />
          ))}
        </Skeleton>
      ) : (
        <FlatList
          horizontal
          data={cards.slice(0, SHOWN)}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="px-2.5"
          renderItem={({ item }) => (
            <View className="grow px-1.5">
              <ProductTile card={item} width={width} />
            </View>
          )}
        />
      )}
    </Shelf>
  );
}
