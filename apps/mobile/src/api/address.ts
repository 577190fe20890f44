import { MEDIA_WIDTHS } from '@kids-store/core';
import Constants from 'expo-constants';
import { PixelRatio } from 'react-native';

/** Empty in the web build, which the API itself serves. */
export const API_URL: string = Constants.expoConfig?.extra?.apiUrl ?? '';

/** The smallest copy of a picture that is sharp at this width in points. */
export function mediaUrl(key: string, points: number): string {
  const pixels = points * Math.min(2, PixelRatio.get());
  const width = MEDIA_WIDTHS.find((fixed) => fixed >= pixels) ?? Math.max(...MEDIA_WIDTHS);
  return `${API_URL}/media/${encodeURIComponent(key)}?w=${width}`;
}
