import type { LineName } from '@/lib/rules/photoMarks';
import type { ColorToken } from '@/lib/theme/tokens';

/** Both are bright in either theme, because they are drawn over a photo. */
export const LINE_COLORS = {
  reference: 'live',
  fish: 'accent',
} satisfies Record<LineName, ColorToken>;
