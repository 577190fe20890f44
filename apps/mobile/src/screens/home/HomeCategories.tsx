import { useTranslation } from 'react-i18next';
import { CategoryTiles } from '~/components/category/CategoryTiles';
import { Shelf } from '~/components/Shelf';
import { RowsSkeleton } from '~/components/Skeleton';
import type { CategoryTree } from '~/hooks/useCategories';
import { openTab } from '~/navigation/navigator';
import { PetTile } from './PetTile';

/** Whole rows of two or three tiles. */
const SHOWN = 6;

export function HomeCategories({ tree }: { tree?: CategoryTree }) {
  const { t } = useTranslation();
  if (!tree) return <RowsSkeleton count={3} />;
  return (
    <Shelf title={t('catalogue.categories')} onSeeAll={() => openTab('Catalogue')}>
      <CategoryTiles categories={tree.topsOf('children').slice(0, SHOWN)} />
      <PetTile categories={tree.topsOf('pets')} />
    </Shelf>
  );
}
