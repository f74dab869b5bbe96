import type { ColorToken } from '@/lib/theme/tokens';

const SERIES_COLORS = [
  'link',
  'accent',
  'teal',
  'purple',
  'pink',
  'slate',
] as const;

export function getSeriesColor(colorIndex: number): ColorToken {
  return SERIES_COLORS[colorIndex] ?? 'slate';
}

/** Returns a text colour that is legible on the series colour. */
export function getOnSeriesColor(colorIndex: number): ColorToken {
  return getSeriesColor(colorIndex) === 'accent' ? 'onAccent' : 'surface';
}
