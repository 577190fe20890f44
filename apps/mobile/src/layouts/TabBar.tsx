import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { openTab } from '~/navigation/navigator';
import type { TabName } from '~/navigation/types';
import { useCartCount } from '~/store/cart';

const TABS = [
  ['Home', House],
  ['Catalogue', LayoutGrid],
  ['BonusCard', QrCode],
  ['Cart', ShoppingCart],
  ['Account', UserRound],
] as const;

function CartCount() {
  const count = useCartCount();
  if (count === 0) return null;
  return (
    <View className="absolute -top-1.5 left-4 min-w-[18px] items-center rounded-full bg-yellow px-1 py-px">
      <Text size="caption" tone="navy" weight="bold" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function TabBar({ active }: { active: TabName }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-sheet bg-navy px-1"
      style={{ paddingBottom: bottom }}>
      {TABS.map(([name, icon]) => {
        const tone = name === active ? 'coral' : 'white';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === active}
            onPress={() => openTab(name)}
            className="flex-auto items-center gap-1 pb-2 pt-3">
            <View>
              <Icon icon={icon} colour={tone} size={22} />
              {name === 'Cart' && <CartCount />}
            </View>
            <Text
              size="caption"
              tone={tone}
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
