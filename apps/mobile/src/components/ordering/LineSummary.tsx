import { toKopecks, toRoubles, type QuoteLine } from '@kids-store/core';
import { View } from 'react-native';
import { useFormat } from '~/localization/format';
import { Picture } from '../Picture';
import { Text } from '../Text';

type Shown = Pick<QuoteLine, 'title' | 'size' | 'imageKey' | 'price' | 'qty'>;

export const lineTotal = ({ price, qty }: Pick<Shown, 'price' | 'qty'>) =>
  toRoubles(toKopecks(price) * qty);

export const nameOf = ({ title, size }: Pick<Shown, 'title' | 'size'>) =>
  size ? `${title}, ${size}` : title;

/** A line that is only read: at Checkout and in an order. */
export function LineSummary({ line }: { line: Shown }) {
  const { money } = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Picture imageKey={line.imageKey} width={48} className="rounded-field bg-page" />
      <View className="flex-1">
        <Text size="small" numberOfLines={3}>
          {nameOf(line)}
        </Text>
        <Text size="caption" tone="muted">
          {line.qty} × {money(line.price)}
        </Text>
      </View>
      <Text size="small" weight="semibold">
        {money(lineTotal(line))}
      </Text>
    </View>
  );
}
