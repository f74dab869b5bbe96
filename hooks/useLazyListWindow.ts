import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** In heights of the list. */
const WINDOW_SIZES = { atRest: 1.5, scrolling: 5 };

/** Returns the props that make a list mount its off-screen rows only once it is scrolled. */
export function useLazyListWindow() {
  const [hasScrolled, setHasScrolled] = useState(false);
  useFocusEffect(useCallback(() => () => setHasScrolled(false), []));
  return {
    windowSize: hasScrolled ? WINDOW_SIZES.scrolling : WINDOW_SIZES.atRest,
    onScroll: () => setHasScrolled(true),
  };
}
