import type { ListQuery } from '~/api/catalogue';
import { CategoryScreen } from '~/screens/catalogue/CategoryScreen';
import { ProductListScreen } from '~/screens/productList/ProductListScreen';
import { SearchScreen } from '~/screens/search/SearchScreen';
import { ProductScreen } from '~/screens/product/ProductScreen';
import { PromotionsScreen } from '~/screens/promotions/PromotionsScreen';
import { PromotionScreen } from '~/screens/promotions/PromotionScreen';
import { FavouritesScreen } from '~/screens/favourites/FavouritesScreen';
import type { ScreenTable } from './types';

export type CatalogueParams = {
  ProductList: ListQuery | undefined;
  Category: { id: string };
  Search: { q: string } | undefined;
  Product: { id: string };
  Promotions: undefined;
  Promotion: { id: string };
  Favourites: undefined;
};

export const catalogueScreens: ScreenTable<CatalogueParams> = {
  ProductList: { component: ProductListScreen, link: 'products' },
  Category: { component: CategoryScreen, link: 'catalogue/:id' },
  Search: { component: SearchScreen, link: 'search' },
  Product: { component: ProductScreen, link: 'product/:id' },
  Promotions: { component: PromotionsScreen, link: 'promotions' },
  Promotion: { component: PromotionScreen, link: 'promotions/:id' },
  Favourites: { component: FavouritesScreen, link: 'favourites', signedIn: true },
};
