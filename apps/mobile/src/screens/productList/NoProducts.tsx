import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/Button';
import { TopCategories } from '~/components/category/TopCategories';
import { EmptyState } from '~/components/EmptyState';
import type { AppliedFilter } from './useAppliedFilters';
import type { ProductList } from './useProductList';

const MOST_OFFERS = 4;

export function NoProducts({ list, applied }: { list: ProductList; applied: AppliedFilter[] }) {
  const { t } = useTranslation();
  if (applied.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('catalogue.search.nothing')}
        hint={t('catalogue.filters.noMatchHint')}>
        {applied.slice(-MOST_OFFERS).map(({ key, label, off }) => (
          <Button
            key={key}
            kind="soft"
            label={t('catalogue.filters.without', { name: label })}
            onPress={() => list.change(off)}
          />
        ))}
        {applied.length > 1 && (
          <Button label={t('catalogue.filters.resetAll')} onPress={list.reset} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {list.scope.q ? (
        <EmptyState
          icon={SearchX}
          title={t('catalogue.search.nothing')}
          hint={t('catalogue.search.nothingHint')}
        />
      ) : (
        <EmptyState icon={PackageOpen} title={t('catalogue.filters.emptyList')} />
      )}
      <TopCategories />
    </>
  );
}
