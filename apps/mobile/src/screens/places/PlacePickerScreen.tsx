export function PlacePickerScreen() {
  return null;
}
