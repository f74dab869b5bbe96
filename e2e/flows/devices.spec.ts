import { callApi, createAccount } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createController, createPond } from '../support/simulator';

const CONNECTION_TIMEOUT = { timeout: 20_000 };

test('a scanned controller comes online, and pausing its pump stops the UV', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const pondId = await createPond(account);
  const { pairingCode } = await createController();
  const page = await openPhone({ account, path: `/ponds/${pondId}/devices` });

  await getButton(page, 'Pair a controller').click();
  await getField(page, 'QR code text').fill(`IKEMORI:${pairingCode}`);
  await getField(page, 'QR code text').press('Enter');
  await expect(getText(page, /On · 85\sW/)).toBeVisible(CONNECTION_TIMEOUT);
  await page.getByRole('switch', { name: 'Pump' }).click();
  await getButton(page, 'Pause for 30 minutes').click();

  await expect(getText(page, 'Off: the pump is not running')).toBeVisible();
});

test('a plug that follows the guide can be switched', async ({ openPhone }) => {
  const account = await createAccount();
  const pondId = await createPond(account);
  const page = await openPhone({ account, path: `/ponds/${pondId}/devices` });

  await getButton(page, 'Add a smart plug').click();
  await getButton(page, 'What is plugged in?').click();
  await page.getByRole('radio', { name: 'Lights' }).click();
  await getButton(page, 'Continue').click();
  const url = await getText(page, /^ws:\/\//).innerText();
  await callApi('POST', '/dev/simulator/plugs', { body: { url } });
  await expect(getText(page, 'The plug is connected')).toBeVisible(
    CONNECTION_TIMEOUT
  );
  await getButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Lights' }).click();

  await expect(getText(page, /On · 24\sW/)).toBeVisible();
});
