import { createEmail } from '../support/accounts';
import { expect, getButton, getField, getText } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('sign-in', async ({ t, capture, openPhone }) => {
  const page = await openPhone({ path: '/sign-in' });
  await getField(page, t('account:signIn.email')).fill(createEmail());
  await capture(page, 'account-sign-in');
  await getButton(page, t('account:signIn.sendCode')).click();
  await getField(page, t('account:signIn.code')).fill('000000');
  await expect(getText(page, t('account:errors.wrongCode'))).toBeVisible();
  await capture(page, 'account-sign-in-wrong-code');
  await getButton(page, t('common:actions.close')).click();
  await capture(page, 'ponds-guest');
});

defineScreenshots(
  'more',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const page = await openPhone({
      account: await openDemoAccount(),
      path: '/more',
    });
    await expect(getButton(page, t('account:signOut.action'))).toBeVisible();
    await capture(page, 'account-more');
    await getButton(page, 'demo@').click();
    await capture(page, 'account-profile');
    await getButton(page, t('common:actions.close')).click();
    await getButton(page, t('account:units.title')).click();
    await capture(page, 'account-units');
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('account:more.language')).click();
    await capture(page, 'account-language');
    await getButton(page, t('common:actions.close')).click();
    await getButton(page, t('account:signOut.action')).scrollIntoViewIfNeeded();
    await capture(page, 'account-more-end');
    await getButton(page, t('account:sync.upToDate')).click();
    await capture(page, 'account-sync');
  }
);

defineScreenshots(
  'expired session',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    await account.call('POST', '/auth/logout');
    const page = await openPhone({ account });
    await expect(
      getText(page, t('account:signIn.expired.message'))
    ).toBeVisible();
    await capture(page, 'account-sign-in-expired');
  }
);
