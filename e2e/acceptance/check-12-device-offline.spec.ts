import { callApi, createAccount } from '../support/accounts';
import { expect, getButton, getText, test } from '../support/fixtures';
import {
  createControlledPond,
  disconnectController,
} from '../support/simulator';

/** The check runs every 30 seconds, and delivery every 5. */
const PUSH_TIMEOUT_MS = 60_000;

test('a controller that is silent for 6 minutes raises an alert and a push', async ({
  openPhone,
}) => {
  test.slow();
  const account = await createAccount();
  const { gatewayId } = await createControlledPond(account);
  const page = await openPhone({ account });
  await expect(getText(page, /Live · level/)).toBeVisible();

  await disconnectController(account, gatewayId);
  await callApi('POST', `/dev/simulator/devices/${gatewayId}/backdate`, {
    body: { minutes: 6 },
  });

  await page.getByTestId('notification').click({ timeout: PUSH_TIMEOUT_MS });
  await expect(getText(page, 'Controller is offline')).toBeVisible();
  await expect(getButton(page, 'Open devices')).toBeVisible();
  expect((await account.call('GET', '/alerts')).alerts).toMatchObject([
    { type: 'deviceOffline' },
  ]);
  expect(await callApi('GET', `/dev/pushes?to=${account.email}`)).toMatchObject(
    [{ title: 'Garden: Controller is offline' }]
  );
});
