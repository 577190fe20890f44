import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/localization/format';
import { usePricesInDoubt } from '~/store/priceRenewal';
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
  const size = large ? 'large' : 'body';
  if (usePricesInDoubt()) {
    return (
      <View className="w-20 rounded-sm bg-line">
        <Text size={size} aria-hidden>
          {'\u00a0'}
        </Text>
      </View>
    );
  }
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
      <Text size={size} weight="bold" tone="accent">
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
