import fs from 'node:fs';
import { createAccount, DEMO_EMAIL } from './accounts';
import { findScreenProblems } from './audit';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = 'e2e/screenshots/output';
const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'en,de,ja').split(',');
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** The preview's stand-in for a system notification would cover the screen. */
const HIDDEN_NOTIFICATION_STYLE =
  '[data-testid="notification"] { display: none !important }';

async function saveScreenshot(page, fileName) {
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
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    style: HIDDEN_NOTIFICATION_STYLE,
  });
  expect.soft(await page.evaluate(findScreenProblems), fileName).toEqual([]);
}

/** Returns a function that looks up `namespace:dotted.key` in `language`. */
function createTranslator(language) {
  return (key) => {
    const [namespace, path] = key.split(':');
    const messages = JSON.parse(
      fs.readFileSync(`lib/i18n/locales/${language}/${namespace}.json`, 'utf8')
    );
    return path.split('.').reduce((node, name) => node[name], messages);
  };
}

/**
 * Declares a walk through screens, once per language. English is captured in light and dark at
 * 390 points, and the other languages at 320 points.
 *
 * `walk` receives `{ t, capture, openPhone, createAccount, openDemoAccount }`, all bound to the language.
 */
export function defineScreenshots(title, walk) {
  for (const language of LANGUAGES) {
    test(`${title} (${language})`, async ({ openPhone }) => {
      const isEnglish = language === 'en';
      const viewport = isEnglish ? {} : { viewport: NARROW_VIEWPORT };

      async function capture(page, name) {
        if (!isEnglish) return saveScreenshot(page, `${name}.${language}`);
        await saveScreenshot(page, `${name}.light`);
        await page.emulateMedia({ colorScheme: 'dark' });
        await saveScreenshot(page, `${name}.dark`);
        await page.emulateMedia({ colorScheme: 'light' });
      }

      await walk({
        t: createTranslator(language),
        capture,
        openPhone: (options = {}) =>
          openPhone({ locale: language, ...viewport, ...options }),
        createAccount: (columns = {}) =>
          createAccount({ language, ...columns }),
        openDemoAccount: () => createAccount({ email: DEMO_EMAIL, language }),
      });
    });
  }
}
