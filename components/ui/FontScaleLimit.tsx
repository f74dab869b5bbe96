import { createContext, use, type ReactNode } from 'react';

export const MAX_FONT_SCALE = 2;
export const MAX_CONFINED_FONT_SCALE = 1.4;

const FontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits how far the phone's font size enlarges text that cannot scroll or stack: bars, tables and grids. */
export function FontScaleLimit({
  max = MAX_CONFINED_FONT_SCALE,
  children,
}: {
  max?: number;
  children: ReactNode;
}) {
  return <FontScaleContext value={max}>{children}</FontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(FontScaleContext);
}
