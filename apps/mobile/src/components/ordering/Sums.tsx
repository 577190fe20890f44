import { toRoubles, type Totals } from '@kids-store/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormat } from '~/localization/format';
import { useColours } from '~/theme/colours';
import { Text, type Props as TextProps } from '../Text';

interface RowProps extends Pick<TextProps, 'tone' | 'size'> {
  label: string;
  value: string;
  strong?: boolean;
}

export function SumRow({ label, value, tone = 'ink', size = 'small', strong }: RowProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-row gap-3">
      <Text
        size={size}
        tone={strong ? 'ink' : 'muted'}
        weight={strong ? 'bold' : 'regular'}
        className="flex-1">
        {label}
      </Text>
      <Text size={size} tone={tone} weight={strong ? 'bold' : 'semibold'}>
        {value}
      </Text>
    </View>
  );
}

// iOS draws no dashed border on one side of a view.
const DashedRule = () => (
  <View aria-hidden className="py-1">
    <Svg width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={useColours().edge} strokeDasharray="4 4" />
    </Svg>
  </View>
);

/** Money in roubles, as in an order. A cart has no delivery yet. */
type Figures = Pick<Totals, 'subtotal' | 'discount' | 'bonusSpent' | 'total'> & {
  deliveryFee?: number;
};

export const inRoubles = (totals: Totals): Figures => ({
  subtotal: toRoubles(totals.subtotal),
  discount: toRoubles(totals.discount),
  bonusSpent: totals.bonusSpent,
  deliveryFee: toRoubles(totals.deliveryFee),
  total: toRoubles(totals.total),
});

/** The figures down to the total. `children` break the discount down. */
export function Sums({ figures, children }: { figures: Figures; children?: ReactNode }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { subtotal, discount, bonusSpent, deliveryFee, total } = figures;
  return (
    <View className="gap-2">
      <SumRow label={t('cart.subtotal')} value={money(subtotal)} />
      {discount > 0 && (
        <SumRow label={t('cart.discount')} value={`−${money(discount)}`} tone="accent" />
      )}
      {children}
      {bonusSpent > 0 && (
        <SumRow label={t('cart.pointsSpent')} value={`−${money(bonusSpent)}`} tone="accent" />
      )}
      {deliveryFee !== undefined && (
        <SumRow
          label={t('cart.delivery')}
          value={deliveryFee > 0 ? money(deliveryFee) : t('common.free')}
          tone={deliveryFee > 0 ? 'ink' : 'good'}
        />
      )}
      <DashedRule />
      <SumRow strong size="title" label={t('cart.total')} value={money(total)} />
    </View>
  );
}
