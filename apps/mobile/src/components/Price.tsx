import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/localization/format';
import { Text } from './Text';

interface Props {
  price: number;
  oldPrice?: number | null;
  /** Sizes differ in price, and this is the lowest. */
  from?: boolean;
  large?: boolean;
}

export function Price({ price, oldPrice, from, large }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
      <Text size={large ? 'large' : 'body'} weight="bold" tone="accent">
        {from ? t('common.from', { price: money(price) }) : money(price)}
      </Text>
      {oldPrice != null && (
        <Text
          size={large ? 'body' : 'caption'}
          tone="muted"
          className="line-through"
          accessibilityLabel={t('common.was', { price: money(oldPrice) })}>
          {money(oldPrice)}
        </Text>
      )}
    </View>
  );
}
