import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '~/screens/account/AccountScreen';
import { BonusCardScreen } from '~/screens/bonus/BonusCardScreen';
import { CartScreen } from '~/screens/cart/CartScreen';
import { CatalogueScreen } from '~/screens/catalogue/CatalogueScreen';
import { HomeScreen } from '~/screens/home/HomeScreen';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export const TAB_LINKS = {
  Home: '',
  Catalogue: 'catalogue',
  BonusCard: 'bonus',
  Cart: 'cart',
  Account: 'account',
};

// `Screen` draws the tab bar, so that lists opened over the tabs keep it too.
const noBar = () => null;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={noBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="BonusCard" component={BonusCardScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
