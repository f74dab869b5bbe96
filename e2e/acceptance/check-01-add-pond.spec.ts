import { createEmail } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  signInWithCode,
  test,
} from '../support/fixtures';

test('a new keeper adds a pond, which is listed with grey status', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await getButton(page, 'Sign in or join free').click();
  await signInWithCode(page, createEmail());

  await getButton(page, 'Add pond').click();
  await getField(page, 'Name').fill('Garden');
  await getField(page, 'Volume').fill('12,000');
  await getButton(page, 'Save pond').click();

  await expect(getButton(page, /^Garden.*12,000\sL.*No test/)).toBeVisible();
});
