import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { push } from '~/navigation/navigator';

const SHORTCUTS = [
  ['promotions.shortcut', BadgePercent, () => push('Promotions')],
  ['catalogue.newIn', Sparkles, () => push('ProductList', { sort: 'newest' })],
  ['catalogue.favourites', Heart, () => push('Favourites')],
  ['catalogue.myOrders', Package, () => push('Orders')],
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-2 px-2 pb-4 pt-1">
      {SHORTCUTS.map(([label, icon, open], i) => (
        <Touchable key={label} onPress={open} className="min-w-16 grow items-center gap-1.5">
          <View
            className={`size-[52px] items-center justify-center rounded-full ${i === 0 ? 'bg-yellow' : 'bg-white'}`}>
            <Icon icon={icon} colour={i === 0 ? 'navy' : 'brand'} size={26} />
          </View>
          <Text size="caption" weight="semibold" tone="white">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
