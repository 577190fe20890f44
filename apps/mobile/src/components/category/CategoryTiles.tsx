import type { Category } from '@kids-store/core';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { push } from '~/navigation/navigator';
import { scaled, useAppWidth } from '~/theme/sizes';
import { CategoryPicture, tintAt } from './CategoryPicture';

/** Room for the longest Russian word in a name. */
const NARROWEST_TILE = 100;

export const openCategoryList = (id: string) => push('ProductList', { category: [id] });

function useCategoryTileWidth(): number {
  const { fontScale } = useWindowDimensions();
  const room = useAppWidth() - 24;
  const columns = room / 3 - 8 >= NARROWEST_TILE * fontScale ? 3 : 2;
  return Math.floor(room / columns) - 8;
}

/** Tinted tiles, each of which opens its category's products. */
export function CategoryTiles({ categories }: { categories: Category[] }) {
  const width = useCategoryTileWidth();
  return (
    <View className="flex-row flex-wrap gap-2 px-4">
      {categories.map((category, i) => (
        <Touchable
          key={category.id}
          onPress={() => openCategoryList(category.id)}
          style={{ width }}
          className={`items-center gap-1 rounded-card px-1 py-2.5 ${tintAt(i)}`}>
          <CategoryPicture category={category} size={scaled(58)} />
          <Text size="caption" weight="semibold" numberOfLines={3} className="text-center">
            {category.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
