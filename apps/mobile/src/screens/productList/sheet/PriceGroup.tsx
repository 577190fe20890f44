import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '~/components/Field';
import { useFormat } from '~/localization/format';
import { useColours } from '~/theme/colours';
import { Group } from './Group';
import { nearestStop, priceStops, readSum } from './priceBounds';
import type { Draft } from './useDraft';

const TRACK = { height: 44 };

interface Props {
  draft: Draft;
  name: 'priceMin' | 'priceMax';
  stops: number[];
}

/** One end of the range: a field and, since the slider has one thumb, a slider of its own. */
function Bound({ draft, name, stops }: Props) {
  const { t } = useTranslation();
  const { number, money } = useFormat();
  const { brand, line } = useColours();
  const sum = draft.filters[name];
  const [typed, setTyped] = useState(sum?.toString() ?? '');
  const lower = name === 'priceMin';
  const last = stops.length - 1;
  const open = lower ? 0 : last;
  const other = draft.filters[lower ? 'priceMax' : 'priceMin'];
  const at = sum === undefined ? open : nearestStop(stops, sum);
  const limit = other === undefined ? undefined : nearestStop(stops, other);

  const type = (text: string) => {
    setTyped(text);
    draft.change({ [name]: readSum(text) ?? undefined });
  };
  return (
    <View className="flex-1">
      <Field
        label={t(`catalogue.filters.${name}`)}
        inputMode="decimal"
        maxLength={12}
        placeholder={number(stops[open] ?? 0)}
        value={typed}
        onChangeText={type}
        error={readSum(typed) === null ? t('catalogue.filters.badPrice') : undefined}
      />
      <Slider
        tapToSeek
        accessibilityLabel={t(lower ? 'catalogue.filters.lowest' : 'catalogue.filters.highest')}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={at}
        aria-valuetext={money(sum ?? stops[open] ?? 0)}
        step={1}
        maximumValue={last}
        upperLimit={lower && limit ? limit : last}
        lowerLimit={!lower && limit !== last ? limit : 0}
        value={at}
        onValueChange={(to) => to !== at && type(to === open ? '' : String(stops[to]))}
        thumbTintColor={brand}
        minimumTrackTintColor={lower ? line : brand}
        maximumTrackTintColor={lower ? brand : line}
        style={TRACK}
      />
    </View>
  );
}

export function PriceGroup({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { min, max } = draft.offered?.price ?? {};
  const stops = priceStops(min ?? 0, max ?? 1);
  return (
    <Group title={t('catalogue.filters.price')}>
      <View className="-mb-2 flex-row gap-3">
        <Bound draft={draft} name="priceMin" stops={stops} />
        <Bound draft={draft} name="priceMax" stops={stops} />
      </View>
    </Group>
  );
}
