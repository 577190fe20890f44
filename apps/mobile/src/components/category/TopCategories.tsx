import { useTranslation } from 'react-i18next';
import { Shelf } from '~/components/Shelf';
import { useCategoryTree } from '~/hooks/useCategories';
import { CategoryTiles } from './CategoryTiles';

const SHOWN = 6;

export function TopCategories() {
  const { t } = useTranslation();
  const largest = useCategoryTree()
    .tops()
    .sort((a, b) => b.productCount - a.productCount);
  if (largest.length === 0) return null;
  return (
    <Shelf title={t('catalogue.topCategories')}>
      <CategoryTiles categories={largest.slice(0, SHOWN)} />
    </Shelf>
  );
}
