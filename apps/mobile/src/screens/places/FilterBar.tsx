import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Chip, ChipRow } from '~/components/Chip';
import { Dialog } from '~/components/Dialog';
import { SearchField } from '~/components/SearchField';
import { Text } from '~/components/Text';
import { toggleNearest } from '~/store/position';
import type { PlaceFilters } from './usePlaceFilters';

function CityChip({ filters: { cities, city, setCity } }: { filters: PlaceFilters }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const all = t('places.allCities');
  return (
    <>
      <Chip
        kind={city ? 'navy' : 'outline'}
        label={city ?? all}
        aria-label={`${t('places.city')}: ${city ?? all}`}
        endIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('places.city')} onClose={close}>
          <View
            role="radiogroup"
            aria-label={t('places.city')}
            className="flex-row flex-wrap gap-x-2">
            {[undefined, ...cities].map((one) => (
              <Chip
                key={one ?? ''}
                role="radio"
                label={one ?? all}
                on={one === city}
                onPress={() => {
                  setCity(one);
                  close();
                }}
              />
            ))}
          </View>
          <Button kind="quiet" label={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

/** `suitable` names the chip that keeps only the places that suit. */
export function FilterBar({ filters, suitable }: { filters: PlaceFilters; suitable?: string }) {
  const { t } = useTranslation();
  const { found, position, suitableOnly } = filters;
  return (
    <View className="gap-1 pb-1">
      <SearchField
        label={t('places.search')}
        value={filters.typed}
        onChangeText={filters.setTyped}
        className="mx-4 bg-page"
      />
      <ChipRow>
        {filters.cities.length > 1 && <CityChip filters={filters} />}
        <Chip
          icon={Navigation}
          label={t(found === 'locating' ? 'places.locating' : 'places.nearest')}
          on={position !== null}
          onPress={() => {
            if (!position) filters.setCity(undefined);
            void toggleNearest();
          }}
        />
        {suitable && (
          <Chip
            label={suitable}
            on={suitableOnly}
            onPress={() => filters.setSuitableOnly(!suitableOnly)}
          />
        )}
      </ChipRow>
      {(found === 'denied' || found === 'unavailable') && (
        <Text role="alert" size="caption" tone="muted" className="px-4 pb-1">
          {t(`places.${found}`)}
        </Text>
      )}
    </View>
  );
}
