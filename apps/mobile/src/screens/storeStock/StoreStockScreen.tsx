export function StoreStockScreen() {
  return null;
}
