import { Platform, useWindowDimensions } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

/** In a wider browser window the app is a column of this width. */
export const COLUMN_WIDTH = Platform.OS === 'web' ? 430 : undefined;

/** A size that grows a little with the phone, and no further in a wide window. */
export const scaled = (size: number) => Math.round(Math.min(moderateScale(size), size * 1.12));

export const useAppWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH ?? Infinity);
