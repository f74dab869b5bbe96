import { expect, getButton, getText, test } from '../support/fixtures';
import { createAccountWithPond, logWaterTest } from '../support/ponds';

test('a test logged offline reaches a second phone after reconnecting', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const firstPhone = await openPhone({ account });
  const secondPhone = await openPhone({ account });
  await expect(getText(firstPhone, 'Garden')).toBeVisible();
  await firstPhone.context().setOffline(true);

  await logWaterTest(firstPhone, { Nitrite: '0.8' });
  await expect(
    getText(firstPhone, '1 change is waiting to sync')
  ).toBeVisible();
  expect(await account.listRecords('waterTest')).toEqual([]);
  await firstPhone.context().setOffline(false);

  await expect(
    getButton(secondPhone, /^Garden.*Nitrite is too high/)
  ).toBeVisible();
});
