import { AGE_BANDS } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '~/components/Chip';
import { Shelf } from '~/components/Shelf';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useProducts } from '~/hooks/useProducts';
import { push } from '~/navigation/navigator';
import { useUser } from '~/store/session';
import { childBands } from './childBands';

/** The ages that the shop has goods for, led by those of the shopper's children. */
export function AgeShortcuts() {
  const { t } = useTranslation();
  const own = childBands(useUser()?.childBirthYears ?? [], new Date());
  const stocked = useProducts({}).data?.pages[0]?.facets.age;
  const bands = AGE_BANDS.filter((band) => stocked?.some(({ value }) => value === band) ?? true);
  if (bands.length === 0) return null;
  bands.sort((a, b) => Number(own.has(b)) - Number(own.has(a)));
  return (
    <Shelf title={t('catalogue.byAge')}>
      <ChipRow>
        {bands.map((band) => {
          const mine = own.has(band);
          const span = t(`catalogue.bands.${band}.span`);
          const unit = t(`catalogue.bands.${band}.unit`);
          return (
            <Touchable
              key={band}
              aria-label={`${span} ${unit}${mine ? `, ${t('catalogue.yourChild')}` : ''}`}
              onPress={() => push('ProductList', { age: [band] })}
              className={`items-center justify-center rounded-card px-4 py-2.5 ${mine ? 'bg-navy' : 'bg-page'}`}>
              <Text
                size="title"
                weight="bold"
                tone={mine ? 'white' : 'accent'}
                className="min-w-11 text-center">
                {mine ? `${span} ${unit}` : span}
              </Text>
              <Text size="caption" weight="semibold" tone={mine ? 'yellow' : 'ink'}>
                {mine ? t('catalogue.yourChild') : unit}
              </Text>
            </Touchable>
          );
        })}
      </ChipRow>
    </Shelf>
  );
}
