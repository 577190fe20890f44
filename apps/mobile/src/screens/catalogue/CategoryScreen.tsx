import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Loaded } from '~/components/Loaded';
import { RowsSkeleton } from '~/components/Skeleton';
import { useCategories } from '~/hooks/useCategories';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { SearchAction } from '../search/SearchAction';
import { AllProductsRow, CategoryRows } from './CategoryRow';

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const categories = useCategories();
  const category = categories.data?.get(id);
  const title = category?.name ?? t('common.tabs.Catalogue');
  return (
    <Screen tab="Catalogue" header={<TitleBar title={title} action={<SearchAction />} />}>
      <Loaded query={categories} skeleton={<RowsSkeleton count={7} row="h-14" />}>
        {(tree) => (
          <ScrollView contentContainerClassName="pb-3">
            {category ? (
              <AllProductsRow count={category.productCount} query={{ category: [id] }} />
            ) : (
              <CategoryRows tree={tree} categories={tree.tops()} />
            )}
            <CategoryRows tree={tree} categories={tree.childrenOf(id)} />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
