import { randomUUID } from 'node:crypto';
import { BERLIN } from '../support/advisor';
import { API_URL } from '../support/environment';
import { expect, getButton } from '../support/fixtures';
import {
  findRecordIds,
  listOnlineScreens,
  openScreen,
} from '../support/screens';
import { defineScreenshots } from '../support/screenshots';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internalServerError', message: 'Injected', details: {} },
};

/** No request reaches the server, so any id will do. */
const DETAIL_SCREENS = {
  'advisor-chat': `/advisor/${randomUUID()}`,
  vets: '/vets',
  device: `/devices/${randomUUID()}`,
  'device-settings': `/devices/${randomUUID()}/settings`,
  schedule: `/devices/${randomUUID()}/schedule`,
  controller: `/controllers/${randomUUID()}`,
  'panel-form': '/panels/edit',
  listing: `/listings/${randomUUID()}`,
  'inbox-thread': `/inbox/${randomUUID()}`,
  transfer: `/transfers/${randomUUID()}`,
};

const isApiRequest = (url) => url.origin === API_URL;
const isFeatureRequest = (url) =>
  isApiRequest(url) && !['/sync', '/profile'].includes(url.pathname);

const FAULTS = {
  async loading(page) {
    // Without this, a pending request would time out during the walk.
    await page.addInitScript(() => {
      AbortController.prototype.abort = () => undefined;
    });
    await page.route(isFeatureRequest, () => undefined);
  },
  failed: (page) =>
    page.route(isFeatureRequest, (route) => route.fulfill(SERVER_ERROR)),
  offline: (page) => page.route(isApiRequest, (route) => route.abort()),
};

/** Syncs the records of `account`, then restarts the app under the fault of `state`. */
async function openWithFault(openPhone, account, state) {
  const page = await openPhone({ account, ...BERLIN });
  await expect(getButton(page, /^Garden/)).toBeVisible();
  await FAULTS[state](page);
  await page.reload();
  await expect(getButton(page, /^Garden/)).toBeVisible();
  return page;
}

async function captureScreens(capture, page, state, paths) {
  for (const [name, path] of Object.entries(paths)) {
    await openScreen(page, path);
    await capture(page, `state-${state}-${name}`);
  }
}

for (const state of Object.keys(FAULTS)) {
  defineScreenshots(
    `online screens when ${state}`,
    async ({ capture, openPhone, openDemoAccount }) => {
      const account = await openDemoAccount();
      const paths = listOnlineScreens(await findRecordIds(account));
      const page = await openWithFault(openPhone, account, state);
      await captureScreens(capture, page, state, paths);
    }
  );

  defineScreenshots(
    `detail screens when ${state}`,
    async ({ t, capture, openPhone, openDemoAccount }) => {
      const page = await openWithFault(
        openPhone,
        await openDemoAccount(),
        state
      );
      await captureScreens(capture, page, state, DETAIL_SCREENS);
      await openScreen(page, '/market');
      await page
        .getByRole('radio', { name: t('market:sections.shop') })
        .click();
      await capture(page, `state-${state}-shop`);
    }
  );
}

defineScreenshots('screens of a guest', async ({ t, capture, openPhone }) => {
  const page = await openPhone();
  await expect(getButton(page, t('common:actions.signIn'))).toBeVisible();
  await captureScreens(capture, page, 'guest', {
    more: '/more',
    alerts: '/alerts',
    inbox: '/inbox',
    transfers: '/transfers',
    sync: '/sync',
  });
});
