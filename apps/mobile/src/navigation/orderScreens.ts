import type { StoreKind } from '@kids-store/core';
import { StoreStockScreen } from '~/screens/storeStock/StoreStockScreen';
import { CheckoutScreen } from '~/screens/checkout/CheckoutScreen';
import { OrdersScreen } from '~/screens/orders/OrdersScreen';
import { OrderScreen } from '~/screens/orders/OrderScreen';
import { FavouriteStoresScreen } from '~/screens/favouriteStores/FavouriteStoresScreen';
import { OrderPlacedScreen } from '~/screens/orders/OrderPlacedScreen';
import { PlacePickerScreen } from '~/screens/places/PlacePickerScreen';
import type { ScreenTable } from './types';

export type OrderParams = {
  StoreStock: { productId: string; variantId: string };
  Checkout: undefined;
  PlacePicker: { kind: StoreKind; chosen?: string };
  OrderPlaced: { id: string };
  Orders: undefined;
  Order: { id: string };
  FavouriteStores: undefined;
};

export const orderScreens: ScreenTable<OrderParams> = {
  StoreStock: { component: StoreStockScreen, link: 'product/:productId/stock/:variantId' },
  Checkout: { component: CheckoutScreen, link: 'checkout', signedIn: true },
  PlacePicker: {
    component: PlacePickerScreen,
    link: 'checkout/:kind(store|pickupPoint)',
    signedIn: true,
  },
  OrderPlaced: { component: OrderPlacedScreen, link: 'orders/:id/placed', signedIn: true },
  Orders: { component: OrdersScreen, link: 'orders', signedIn: true },
  Order: { component: OrderScreen, link: 'orders/:id', signedIn: true },
  FavouriteStores: { component: FavouriteStoresScreen, link: 'account/stores', signedIn: true },
};
