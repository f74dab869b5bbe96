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
