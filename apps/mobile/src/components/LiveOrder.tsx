export function LiveOrder() {
  return null;
}
