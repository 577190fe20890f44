import { FREE_COURIER_FROM, leftToFreeCourier, toRoubles, type Kopecks } from '@kids-store/core';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/localization/format';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** How much more in goods makes the courier free. */
export function FreeCourier({ goods }: { goods: Kopecks }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const left = leftToFreeCourier(goods);
  const free = left === 0;
  return (
    <View className={`gap-2 rounded-field px-3 py-2.5 ${free ? 'bg-mint' : 'bg-page'}`}>
      <View className="flex-row items-center gap-2">
        <Icon icon={Truck} colour={free ? 'good' : 'ink'} size={18} />
        <Text size="small" weight="semibold" tone={free ? 'good' : 'ink'} className="flex-1">
          {free ? t('cart.courierFree') : t('cart.toFreeCourier', { sum: money(toRoubles(left)) })}
        </Text>
      </View>
      {!free && (
        <View className="h-1.5 rounded-full bg-line">
          <View
            className="h-1.5 rounded-full bg-brand"
            style={{ width: `${(100 * goods) / FREE_COURIER_FROM}%` }}
          />
        </View>
      )}
    </View>
  );
}
