import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/lib/theme/tokens';

/** The colour values of the current theme, for props that take no class, such as those of SVG. */
export function useColors(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
