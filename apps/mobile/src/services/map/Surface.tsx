import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Plan } from './Plan';
import { PlatformMap } from './PlatformMap';
import type { SurfaceProps } from './types';

export function Surface(props: SurfaceProps) {
  // Android crashes when Google's map mounts with no key.
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;
  return hasMap ? <PlatformMap {...props} /> : <Plan {...props} />;
}
