import { test as baseTest, expect } from '@playwright/test';
import { readSignInCode } from './accounts';
import { API_PORT, PREVIEW_URL } from './environment';

export { expect };

function buildStorageState({ account, denied = [], fontScale = 1 }) {
  const values = {
    apiPort: String(API_PORT),
    fontScale: String(fontScale),
    ...(account && {
      sessionToken: account.token,
      profile: JSON.stringify(account.profile),
    }),
    ...Object.fromEntries(
      denied.map((permission) => [`denied:${permission}`, 'true'])
    ),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value,
  }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend({
  /**
   * Opens the app in a browser context of its own and returns the page. Options: `account`, `path`,
   * `denied` (permission names), `fontScale`, safe-area `insets` and any context option. A page error
   * fails the test.
   */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async ({
        account,
        path = '/',
        denied,
        fontScale,
        insets,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          storageState: buildStorageState({ account, denied, fontScale }),
          reducedMotion: 'reduce',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        if (insets) {
          const session = await context.newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        }
        await page.goto(path);
        return page;
      }
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens below the top one stay in the DOM, so text is looked up among visible elements. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Completes the Sign-in screen, which must be open. */
export async function signInWithCode(page, email) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Six-digit code')).toBeVisible();
  await getField(page, 'Six-digit code').fill(await readSignInCode(email));
  await expect(getField(page, 'Six-digit code')).toBeHidden();
}

/** Answers the photo picker that `openPicker` opens with `files`. */
export async function chooseFiles(page, files, openPicker) {
  const chooser = page.waitForEvent('filechooser');
  await openPicker();
  await (await chooser).setFiles(files);
}
