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

function isFeatureRequest(url) {
  return (
    url.origin === API_URL && !['/sync', '/profile'].includes(url.pathname)
  );
}

const FAULTS = {
  loading: () => undefined,
  failed: (route) => route.fulfill(SERVER_ERROR),
  offline: (route) => route.abort(),
};

for (const [state, handleRequest] of Object.entries(FAULTS)) {
  defineScreenshots(
    `online screens when ${state}`,
    async ({ capture, openPhone, openDemoAccount }) => {
      const account = await openDemoAccount();
      const paths = listOnlineScreens(await findRecordIds(account));
      const page = await openPhone({ account });
      await expect(getButton(page, /^Garden/)).toBeVisible();
      await page.route(isFeatureRequest, handleRequest);

      for (const [name, path] of Object.entries(paths)) {
        // A request that never ends would time out during a long walk, so loading starts afresh.
        if (state === 'loading' || name === 'advisor') await page.goto(path);
        else await openScreen(page, path, false);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await capture(page, `state-${state}-${name}`);
      }
    }
  );
}
