export function ProductListScreen() {
  return null;
}
