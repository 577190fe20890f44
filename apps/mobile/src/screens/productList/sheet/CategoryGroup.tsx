import type { Category } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategoryTree } from '~/hooks/useCategories';
import { categoryChoices, countsOf, toggledCategory } from '../filters';
import { OptionRow } from '~/components/OptionRow';
import { Group, useFolded } from './Group';
import type { Draft } from './useDraft';

/** The tree under the list's own category. A ticked branch unfolds its children. */
export function CategoryGroup({ draft, rootId }: { draft: Draft; rootId?: string }) {
  const { t } = useTranslation();
  const tree = useCategoryTree();
  const ticked = draft.filters.category ?? [];
  const offered = countsOf(draft.offered?.category);
  const counts = countsOf(draft.counted?.category);
  const isOpen = ({ id }: Category) => ticked.some((one) => one === id || tree.isUnder(one, id));
  const tops = categoryChoices(tree, offered, rootId);
  const { shown, more } = useFolded(tops, 4, isOpen);
  if (tops.length < 2) return null;

  const rowsOf = (categories: Category[]) =>
    categories.map((category) => {
      const { id, name } = category;
      return (
        <View key={id}>
          <OptionRow
            label={name}
            count={counts.get(id) ?? 0}
            on={ticked.includes(id)}
            onPress={() => draft.change({ category: toggledCategory(tree, ticked, id) })}
          />
          {isOpen(category) && (
            <View className="pl-6">
              {rowsOf(tree.childrenOf(id).filter((child) => offered.has(child.id)))}
            </View>
          )}
        </View>
      );
    });

  return (
    <Group title={t('catalogue.filters.category')}>
      <View>
        {rowsOf(shown)}
        {more}
      </View>
    </Group>
  );
}
