import { useColorScheme } from 'react-native';
import palette from './palette.json';

export type Colour = keyof typeof palette.light;

/** The Tailwind theme's colours, for props that take no class. */
export const useColours = () => palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
