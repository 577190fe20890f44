import { AGE_BANDS } from '@kids-store/core';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/Button';
import { RoundButton } from '~/components/RoundButton';
import { Sheet, useSheet } from '~/components/Sheet';
import { Heading } from '~/components/Text';
import { countsOf } from '../filters';
import { bandName } from '../useAppliedFilters';
import type { ProductList } from '../useProductList';
import { BrandGroup } from './BrandGroup';
import { CategoryGroup } from './CategoryGroup';
import { ChipGroup } from './ChipGroup';
import { PriceGroup } from './PriceGroup';
import { useDraft, type Draft } from './useDraft';

const GENDERS = ['girl', 'boy', 'unisex'] as const;

/** Only the filters that the goods here have: no gender under cat food. */
function Groups({ draft, rootId }: { draft: Draft; rootId?: string }) {
  const { t } = useTranslation();
  const { filters, offered } = draft;
  const genders = countsOf(offered?.gender);
  const ages = countsOf(offered?.age);
  const gendered = genders.has('girl') || genders.has('boy');
  return (
    <>
      <PriceGroup draft={draft} />
      <CategoryGroup draft={draft} rootId={rootId} />
      <ChipGroup
        draft={draft}
        name="gender"
        title={t('catalogue.filters.gender')}
        options={GENDERS.filter((gender) => gendered && genders.has(gender))}
        chosen={filters.gender}
        labelOf={(gender) => t(`catalogue.genders.${gender}`)}
      />
      <ChipGroup
        draft={draft}
        name="age"
        title={t('catalogue.filters.age')}
        options={AGE_BANDS.filter((band) => ages.has(band))}
        chosen={filters.age}
        labelOf={(band) => bandName(t, band)}
      />
      <ChipGroup
        draft={draft}
        name="size"
        title={t('catalogue.filters.size')}
        options={draft.counted?.size.map(({ value }) => value) ?? []}
        chosen={filters.size}
        labelOf={(size) => size}
      />
      <BrandGroup draft={draft} />
    </>
  );
}

export function FilterSheet({ list, onClosed }: { list: ProductList; onClosed: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const draft = useDraft(list);
  const title = t('catalogue.filters.title');
  const close = () => sheet.current?.close();
  const apply = () => {
    list.replace(draft.filters);
    close();
  };
  return (
    <Sheet ref={sheet} label={title} onClosed={onClosed}>
      <View className="flex-row items-center pl-4 pr-2">
        <Heading className="flex-1">{title}</Heading>
        <Button kind="quiet" label={t('catalogue.filters.reset')} onPress={draft.reset} />
        <RoundButton kind="plain" icon={X} label={t('common.close')} onPress={close} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4">
        <Groups key={draft.resets} draft={draft} rootId={list.scope.category?.[0]} />
      </ScrollView>
      <View className="border-t border-line px-4 py-3">
        <Button
          label={
            draft.total === undefined
              ? t('catalogue.filters.apply')
              : t('catalogue.filters.show', { count: draft.total })
          }
          onPress={apply}
        />
      </View>
    </Sheet>
  );
}
