import { createAccount, DEMO_EMAIL } from './accounts';
import { findScreenProblems } from './audit';
import { expect, test } from './fixtures';
import { readMessages } from './messages';

const OUTPUT_DIRECTORY = 'e2e/screenshots/output';
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** The status bar and the home indicator of a phone that is 390 points wide. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** The preview's stand-in for a system notification would cover the screen. */
const HIDDEN_NOTIFICATION_STYLE =
  '[data-testid="notification"] { display: none !important }';
/** Each is a language, optionally followed by a font size in percent. */
const VARIANT_NAMES = (
  process.env.SCREENSHOT_LANGUAGES ?? 'en,de,ja,en-200'
).split(',');

/** `colorSchemes` maps each file name suffix to the scheme that it is captured in. */
function getVariant(name) {
  const [language, fontPercent] = name.split('-');
  if (name === 'en')
    return { language, colorSchemes: { light: 'light', dark: 'dark' } };
  return {
    language,
    colorSchemes: { [name]: 'light' },
    phoneOptions: fontPercent
      ? { fontScale: fontPercent / 100, insets: SAFE_AREA_INSETS }
      : { viewport: NARROW_VIEWPORT },
  };
}

async function waitUntilPainted(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image that is hidden or far off screen never loads.
    const images = [...document.images].filter((image) =>
      image.checkVisibility()
    );
    await Promise.race([
      Promise.allSettled(images.map((image) => image.decode())),
      new Promise((resolve) => setTimeout(resolve, 2000)),
    ]);
  });
  // Lets layout callbacks and image transitions finish.
  await page.waitForTimeout(250);
}

/**
 * Declares a walk through screens, once per variant: English in light and dark at 390 points, other
 * languages at 320 points, and English at 200 % font size between a phone's safe-area insets.
 *
 * `walk` receives `{ t, capture, openPhone, createAccount, openDemoAccount }`, all bound to the variant.
 */
export function defineScreenshots(title, walk) {
  for (const variantName of VARIANT_NAMES) {
    test(`${title} (${variantName})`, async ({ openPhone }) => {
      const { language, colorSchemes, phoneOptions } = getVariant(variantName);
      const messages = readMessages(language);

      async function capture(page, name) {
        for (const [suffix, colorScheme] of Object.entries(colorSchemes)) {
          const fileName = `${name}.${suffix}.png`;
          await page.emulateMedia({ colorScheme });
          await waitUntilPainted(page);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${fileName}`,
            style: HIDDEN_NOTIFICATION_STYLE,
          });
          const problems = await findScreenProblems(
            page,
            Object.values(messages)
          );
          expect.soft(problems, fileName).toEqual([]);
        }
        await page.emulateMedia({ colorScheme: 'light' });
        // react-native-web's useColorScheme misses a change that arrives during another render.
        if (colorSchemes.dark) await waitUntilPainted(page);
      }

      await walk({
        t: (key) => messages[key],
        capture,
        openPhone: (options = {}) =>
          openPhone({ locale: language, ...phoneOptions, ...options }),
        createAccount: (columns = {}) =>
          createAccount({ language, ...columns }),
        openDemoAccount: () => createAccount({ email: DEMO_EMAIL, language }),
      });
    });
  }
}
