import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the top of the window to a screen's first buttons. */
export function useTopBarPadding(): number {
  return Math.max(useSafeAreaInsets().top, 8) + 4;
}
