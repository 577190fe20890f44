export function FavouriteStoresScreen() {
  return null;
}
