import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/**
 * On a phone a text is at most as wide as its parent and shrinks only when told to, and a multiline
 * field grows with its text.
 */
function addPhoneFlexDefaults(): void {
  const style = document.createElement('style');
  style.textContent = `
    :where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100%; }
    textarea { field-sizing: content; }`;
  document.head.prepend(style);
}

/** Makes each font size and line height of the style sheets follow `--font-scale`. */
function makeFontRulesScalable(): void {
  const rules = Array.from(document.styleSheets).flatMap((sheet) =>
    Array.from(sheet.cssRules)
  );
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px'))
        rule.style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web leaves `maxFontSizeMultiplier` out of the DOM, so only React's tree has it. */
function findMaxFontScale(element: Element): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$')
  )?.[1];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
    fiber = fiber.return;
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

function scaleFonts(fontScale: number): void {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  makeFontRulesScalable();
  document.body.style.setProperty('--font-scale', '1');
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach((text) => {
      const scale = Math.min(fontScale, findMaxFontScale(text));
      text.style.setProperty('--font-scale', String(scale));
    });
  }).observe(document.body, { childList: true, subtree: true });
}

/** Lays text out as a phone does. Set the localStorage key `fontScale` to 2 for 200 % font size. */
export function emulatePhoneTextLayout(): void {
  addPhoneFlexDefaults();
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale !== 1) scaleFonts(fontScale);
}
