import { createAccount } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createMeasuredKoi } from '../support/market';
import { createAccountWithPond } from '../support/ponds';

test('an accepted transfer gives the recipient every measurement, and the sender cannot edit', async ({
  openPhone,
}) => {
  const sender = await createAccount();
  const koiId = await createMeasuredKoi(sender);
  const { account: recipient } = await createAccountWithPond();
  const senderPhone = await openPhone({
    account: sender,
    path: `/koi/${koiId}`,
  });
  await expect(getButton(senderPhone, 'Add measurement')).toBeVisible();

  await getButton(senderPhone, /^Transfer$/).click();
  await getField(senderPhone, "Recipient's email").fill(recipient.email);
  await getButton(senderPhone, 'Send transfer').click();
  await getButton(senderPhone, /^Transfer$/).click();
  await expect(getText(senderPhone, 'Pending')).toBeVisible();

  const recipientPhone = await openPhone({
    account: recipient,
    path: '/market',
  });
  await getButton(recipientPhone, /is handing Hana over to you/).click();
  await getButton(recipientPhone, /^Accept$/).click();
  await expect(getButton(recipientPhone, 'Open Hana')).toBeEnabled();
  await recipientPhone.context().setOffline(true);
  await getButton(recipientPhone, 'Open Hana').click();

  await expect(
    recipientPhone.getByLabel(/28\scm.*41\scm.*52\scm/).first()
  ).toBeVisible();
  await getButton(senderPhone, 'Open Hana').click();
  await expect(getText(senderPhone, 'With its new owner')).toBeVisible();
  await expect(getButton(senderPhone, /^Edit$/)).toBeHidden();
  await expect(getButton(senderPhone, 'Add measurement')).toBeHidden();
  await expect(
    sender.createRecord('measurement', {
      koiId,
      date: '2026-06-01',
      lengthCm: 53,
    })
  ).rejects.toThrow(/transferred/);
});
