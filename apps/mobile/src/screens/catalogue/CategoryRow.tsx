import type { Category } from '@kids-store/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListQuery } from '~/api/catalogue';
import { CategoryPicture, tintAt } from '~/components/category/CategoryPicture';
import { openCategoryList } from '~/components/category/CategoryTiles';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import type { CategoryTree } from '~/hooks/useCategories';
import { push } from '~/navigation/navigator';

interface Props {
  name: string;
  count: number;
  tint?: string;
  onPress: () => void;
  children: ReactNode;
}

function Row({ name, count, tint, onPress, children }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 px-4 py-1.5">
      <View className={`size-14 items-center justify-center rounded-card ${tint}`}>{children}</View>
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text size="small" tone="muted">
          {t('catalogue.products', { count })}
        </Text>
      </View>
      <Icon icon={ChevronRight} colour="muted" />
    </Touchable>
  );
}

export function AllProductsRow({ count, query }: { count: number; query?: ListQuery }) {
  const { t } = useTranslation();
  return (
    <Row
      name={t('catalogue.allProducts')}
      count={count}
      tint="bg-brand"
      onPress={() => push('ProductList', query)}>
      <Icon icon={LayoutGrid} colour="white" size={26} />
    </Row>
  );
}

/** A branch opens its children, and a leaf its products. */
export function CategoryRows({ tree, categories }: { tree: CategoryTree; categories: Category[] }) {
  return categories.map((category, i) => {
    const { id, name, productCount } = category;
    const open = () =>
      tree.childrenOf(id).length > 0 ? push('Category', { id }) : openCategoryList(id);
    return (
      <Row key={id} name={name} count={productCount} tint={tintAt(i)} onPress={open}>
        <CategoryPicture category={category} size={44} />
      </Row>
    );
  });
}
