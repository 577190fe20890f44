import type { Suggestion } from '@kids-store/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { suggestionsQuery, type ListQuery } from '~/api/catalogue';
import { useCategoryTree } from '~/hooks/useCategories';
import { useSettled } from '~/hooks/useSettled';
import { SearchRow } from './SearchRow';

export function Suggestions({ q, onOpen }: { q: string; onOpen: (query: ListQuery) => void }) {
  const { t } = useTranslation();
  const tree = useCategoryTree();
  const { data } = useQuery({
    ...suggestionsQuery(useSettled(q)),
    placeholderData: keepPreviousData,
  });

  function rowOf({ kind, text, categoryId }: Suggestion) {
    if (categoryId) {
      // Categories share names, such as "Food" for each animal, so the parent tells them apart.
      const parent = tree.get(tree.get(categoryId)?.parentId);
      const detail = parent?.name ?? t('catalogue.filters.category');
      return { icon: LayoutGrid, detail, onPress: () => onOpen({ category: [categoryId] }) };
    }
    return kind === 'brand'
      ? {
          icon: Tag,
          detail: t('catalogue.filters.brand'),
          onPress: () => onOpen({ brand: [text] }),
        }
      : { icon: Search, onPress: () => onOpen({ q: text }) };
  }

  return (
    <>
      {data?.items.map((item) => (
        <SearchRow
          key={item.categoryId ?? item.kind + item.text}
          text={item.text}
          {...rowOf(item)}
        />
      ))}
      <SearchRow
        icon={ArrowRight}
        text={t('catalogue.search.submit', { q })}
        onPress={() => onOpen({ q })}
      />
    </>
  );
}
