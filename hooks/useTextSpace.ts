import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SINGLE_COLUMN_WIDTH = 270;

/** The width of a screen that holds as much text at normal font size as this one does. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether a small screen or a larger font leaves no room for secondary content in a row. */
export function useIsNarrow(): boolean {
  return useTextWidth() < NARROW_WIDTH;
}

/** Whether the font is so large that texts side by side have to stack. */
export function useHasLargeText(): boolean {
  return useTextWidth() < SINGLE_COLUMN_WIDTH;
}
