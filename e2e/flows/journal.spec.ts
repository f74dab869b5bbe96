import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createAccountWithPond, logWaterTest } from '../support/ponds';

test('a finding leads to a dose that is logged offline and synced later', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await expect(getButton(page, 'Log test')).toBeVisible();
  await page.context().setOffline(true);

  await logWaterTest(page, { Temperature: '20', Ammonia: '0', KH: '2' });
  await getButton(page, 'Baking soda calculator').click();
  await getButton(page, 'Log today’s dose').click();
  await expect(getText(page, 'Saved to the journal')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => account.listRecords('pondEvent'))
    .toMatchObject([{ type: 'bakingSoda', amount: 360 }]);
});

test('a retest reminder notifies the next morning and is completed by the test', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await page.clock.install();
  await logWaterTest(page, { Nitrite: '0,8' });
  await getButton(page, 'Remind me to retest tomorrow').click();
  await expect.poll(() => account.listRecords('reminder')).toHaveLength(1);
  const [{ dueAt }] = await account.listRecords('reminder');

  // The last seconds pass in real time, after the app has renewed its schedule for the new day.
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(dueAt) - nowMs - 6000);
  await page.getByTestId('notification').click();
  await getButton(page, 'Log test').click();
  await getField(page, 'Nitrite').fill('0');
  await getButton(page, 'Save test').click();

  await expect.poll(() => account.listRecords('reminder')).toEqual([]);
});
