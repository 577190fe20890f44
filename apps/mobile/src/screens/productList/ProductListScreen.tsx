import { useTranslation } from 'react-i18next';
import { useCategoryTree } from '~/hooks/useCategories';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { SearchAction } from '../search/SearchAction';
import { FilteredGrid } from './FilteredGrid';
import { useProductList, type ProductList } from './useProductList';

const only = <T,>(values?: T[]) => (values?.length === 1 ? values[0] : undefined);

function useTitle({ scope, query }: ProductList): string {
  const { t } = useTranslation();
  const category = useCategoryTree().get(only(query.category) ?? only(scope.category));
  const section = only(scope.section);
  if (scope.q) return t('catalogue.search.results', { q: scope.q });
  if (category) return category.name;
  if (section) return t(`common.sections.${section}`);
  if (scope.category) return t('common.tabs.Catalogue');
  if (query.onSale) return t('promotions.onSale');
  return (
    only(query.brand) ?? t(query.sort === 'newest' ? 'catalogue.newIn' : 'catalogue.allProducts')
  );
}

export function ProductListScreen({ route }: ScreenProps<'ProductList'>) {
  const list = useProductList(route.key, route.params);
  const title = useTitle(list);
  return (
    <Screen
      tab="Catalogue"
      header={<TitleBar title={title} action={<SearchAction q={list.scope.q} />} />}>
      <FilteredGrid list={list} />
    </Screen>
  );
}
