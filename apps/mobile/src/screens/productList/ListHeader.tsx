import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '~/components/Chip';
import { Text } from '~/components/Text';
import { useCategoryTree } from '~/hooks/useCategories';
import { useFormat } from '~/localization/format';
import { categoryChoices, countsOf } from './filters';
import { SortButton } from './SortButton';
import { useAppliedFilters } from './useAppliedFilters';
import type { ProductList } from './useProductList';

/** The next step down the tree from the list's category. */
function Subcategories({ list }: { list: ProductList }) {
  const { number } = useFormat();
  const tree = useCategoryTree();
  const [parentId, ...others] = list.query.category ?? [];
  const counts = countsOf(list.products.data?.pages[0]?.facets.category);
  const choices = categoryChoices(tree, counts, parentId);
  if (others.length > 0 || choices.length < 2) return null;
  return (
    <ChipRow key={parentId}>
      {choices.map(({ id, name }) => (
        <Chip
          key={id}
          kind="grey"
          label={name}
          count={number(counts.get(id) ?? 0)}
          onPress={() => list.change({ category: [id] })}
        />
      ))}
    </ChipRow>
  );
}

/** Above the grid: the applied filters, the subcategories, the count and the sort. */
export function ListHeader({ list }: { list: ProductList }) {
  const { t } = useTranslation();
  const { values } = useAppliedFilters(list);
  const { data, isPlaceholderData } = list.products;
  const total = data?.pages[0]?.total;
  return (
    <>
      {values.length > 0 && (
        <ChipRow>
          {values.map(({ key, label, off }) => (
            <Chip
              key={key}
              kind="soft"
              label={label}
              aria-label={t('catalogue.filters.remove', { name: label })}
              endIcon={X}
              onPress={() => list.change(off)}
            />
          ))}
        </ChipRow>
      )}
      <Subcategories list={list} />
      {total !== 0 && (
        <View className="flex-row items-center justify-between gap-3 px-4">
          <Text size="small" tone="muted" weight="semibold" aria-live="polite">
            {total === undefined || isPlaceholderData
              ? '…'
              : t('catalogue.products', { count: total })}
          </Text>
          <SortButton list={list} />
        </View>
      )}
    </>
  );
}
