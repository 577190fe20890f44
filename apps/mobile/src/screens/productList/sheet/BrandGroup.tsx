import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '~/components/SearchField';
import { Text } from '~/components/Text';
import { countsOf, toggled } from '../filters';
import { OptionRow } from '~/components/OptionRow';
import { Group, useFolded } from './Group';
import type { Draft } from './useDraft';

const FIRST = 6;

const plain = (text: string) => text.trim().toLowerCase().replaceAll('ё', 'е');

export function BrandGroup({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = draft.filters.brand ?? [];
  const counts = countsOf(draft.counted?.brand);
  const offered = [...(draft.offered?.brand ?? [])]
    .sort((a, b) => Number(counts.has(b.value)) - Number(counts.has(a.value)) || b.count - a.count)
    .map(({ value }) => value);
  const all = [...new Set([...offered, ...chosen])];
  const found = all.filter((brand) => plain(brand).includes(plain(typed)));
  const { shown, more } = useFolded(found, FIRST, (brand) => chosen.includes(brand));
  if (all.length < 2 && chosen.length === 0) return null;
  return (
    <Group title={t('catalogue.filters.brand')}>
      {(all.length > FIRST || typed !== '') && (
        <SearchField
          label={t('catalogue.filters.findBrand')}
          value={typed}
          onChangeText={setTyped}
          className="my-1 bg-page"
        />
      )}
      {/* Keeps its height while the text narrows it, so the field stays under the thumb. */}
      <View className={typed ? 'min-h-72' : ''}>
        {shown.map((brand) => (
          <OptionRow
            key={brand}
            label={brand}
            count={counts.get(brand) ?? 0}
            on={chosen.includes(brand)}
            onPress={() => draft.change({ brand: toggled(chosen, brand) })}
          />
        ))}
        {found.length === 0 && (
          <Text tone="muted" className="py-2">
            {t('catalogue.filters.noBrand')}
          </Text>
        )}
        {more}
      </View>
    </Group>
  );
}
