import { createAccount } from '../support/accounts';
import { expect, getButton, getText, test } from '../support/fixtures';

test('deleting the account on one phone erases it on another', async ({
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord('pond', { name: 'Lily pool', volumeL: 12000 });
  const otherPhone = await openPhone({
    account: await createAccount({ email: account.email }),
  });
  await expect(getText(otherPhone, 'Lily pool')).toBeVisible();
  const phone = await openPhone({ account, path: '/more' });

  await getButton(phone, 'Delete account').click();
  await getButton(phone, 'Delete my account').click();
  await getButton(phone, 'Delete for good').click();

  await expect(getText(phone, 'Your account is deleted')).toBeVisible();
  await expect(getText(otherPhone, 'Lily pool')).toBeHidden();
  for (const page of [phone, otherPhone])
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(account.profile.id);
});
