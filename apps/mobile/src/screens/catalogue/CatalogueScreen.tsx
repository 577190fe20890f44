import { SECTIONS, sumOf } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyShop } from '~/components/category/EmptyShop';
import { Loaded } from '~/components/Loaded';
import { SearchButton } from '~/components/SearchButton';
import { Shelf } from '~/components/Shelf';
import { RowsSkeleton } from '~/components/Skeleton';
import { useCategories, type CategoryTree } from '~/hooks/useCategories';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { HeroScreen } from '~/layouts/HeroScreen';
import { push } from '~/navigation/navigator';
import { AllProductsRow, CategoryRows } from './CategoryRow';

function Sections({ tree }: { tree: CategoryTree }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 py-3">
      <AllProductsRow count={sumOf(tree.childrenOf(), (root) => root.productCount)} />
      {SECTIONS.filter((section) => tree.topsOf(section).length > 0).map((section) => (
        <Shelf
          key={section}
          title={t(`common.sections.${section}`)}
          onSeeAll={() => push('ProductList', { section: [section] })}>
          <CategoryRows tree={tree} categories={tree.topsOf(section)} />
        </Shelf>
      ))}
    </View>
  );
}

export function CatalogueScreen() {
  const categories = useCategories();
  useKeptFresh(categories);
  return (
    <HeroScreen tab="Catalogue" pinned={<SearchButton />}>
      <Loaded query={categories} skeleton={<RowsSkeleton count={9} row="h-14" />}>
        {(tree) =>
          tree.tops().length > 0 ? (
            <Sections tree={tree} />
          ) : (
            <EmptyShop onRefresh={categories.refetch} />
          )
        }
      </Loaded>
    </HeroScreen>
  );
}
