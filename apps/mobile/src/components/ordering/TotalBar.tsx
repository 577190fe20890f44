import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '~/localization/format';
import { Text } from '../Text';

/** A footer's total beside its button, or above it when the text is large. */
export function TotalBar(props: { label: string; total: number; children: ReactNode }) {
  const { money } = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View aria-live="polite">
        <Text size="caption" tone="muted">
          {props.label}
        </Text>
        <Text size="title" weight="bold">
          {money(props.total)}
        </Text>
      </View>
      <View className="grow">{props.children}</View>
    </View>
  );
}
