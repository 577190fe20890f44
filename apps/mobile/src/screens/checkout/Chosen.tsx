import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';

/** A filled step, with the pill that changes it. */
export function Chosen(props: { label: string; onChange: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">{props.children}</View>
      <Chip
        kind="soft"
        label={t('common.change')}
        aria-label={props.label}
        onPress={props.onChange}
      />
    </View>
  );
}
