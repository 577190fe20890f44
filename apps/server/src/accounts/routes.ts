import {
  addFavourite,
  deleteMe,
  getCart,
  getMe,
  listFavouriteIds,
  listFavourites,
  patchMe,
  previewDeletion,
  putCart,
  removeFavourite,
} from '@kids-store/core';
import type { Routes } from '../http/serve';
import { readCart, syncCart } from './cart';
import { deleteAccount, foreseeDeletion } from './deletion';
import { favouriteIds, favouritePage, forgetFavourite, saveFavourite } from './favourites';
import { changeProfile } from './profile';
import { signInRoutes } from './signInRoutes';
import { readUser } from './users';

const shopperRoutes: Routes = (serve, shop) => {
  const { db } = shop;
  serve(getMe, ({ userId }) => readUser(db, userId));
  serve(patchMe, ({ userId, body }) => changeProfile(shop, userId, body));
  serve(previewDeletion, ({ userId }) => foreseeDeletion(shop, userId));
  serve(deleteMe, ({ userId }) => deleteAccount(shop, userId));

  serve(getCart, ({ userId }) => readCart(db, userId));
  serve(putCart, ({ userId, body }) => syncCart(shop, userId, body));

  serve(listFavourites, ({ userId, query }) => favouritePage(shop, userId, query.page));
  serve(listFavouriteIds, async ({ userId }) => ({ items: await favouriteIds(db, userId) }));
  serve(addFavourite, ({ userId, params }) => saveFavourite(shop, userId, params.productId));
  serve(removeFavourite, ({ userId, params }) => forgetFavourite(db, userId, params.productId));
};

export const accountRoutes: Routes[] = [signInRoutes, shopperRoutes];
