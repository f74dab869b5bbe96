import { callApi, createAccount } from '../support/accounts';
import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
  signInWithCode,
  test,
} from '../support/fixtures';
import { createJpegFile } from '../support/images';
import { createAccountWithPond, logWaterTest } from '../support/ponds';

test('a half-typed test and its strip photo survive a restart, then sync', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await getButton(page, 'Log test').click();
  await getField(page, 'pH').fill('7,4');
  await getButton(page, 'Add strip photo').click();
  await chooseFiles(page, await createJpegFile(), () =>
    getButton(page, 'Take a photo').click()
  );
  await expect(getButton(page, 'Remove photo')).toBeVisible();

  await page.reload();
  await getButton(page, 'Save test').click();

  await expect
    .poll(() => account.listRecords('photo'))
    .toMatchObject([{ url: expect.any(String) }]);
  expect(await account.listRecords('waterTest')).toMatchObject([
    { pH: 7.4, stripPhotoId: expect.any(String) },
  ]);
});

test('a refused token leads to Sign-in and back, and the unsent test arrives', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await expect(getText(page, 'Garden')).toBeVisible();
  await page.context().setOffline(true);
  await logWaterTest(page, { pH: '7.4' });
  await callApi('DELETE', `/dev/sessions?email=${account.email}`);

  await page.context().setOffline(false);
  await signInWithCode(page, account.email);

  await expect(getButton(page, 'Edit test')).toBeVisible();
  const secondSession = await createAccount({ email: account.email });
  await expect
    .poll(() => secondSession.listRecords('waterTest'))
    .toMatchObject([{ pH: 7.4 }]);
});

test('a pond that the server refuses with 402 is kept, and syncs after an upgrade', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const page = await openPhone({ account });
  await expect(getText(page, 'Add your first pond')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Add pond').click();
  await getField(page, 'Name').fill('Quarantine');
  await getField(page, 'Volume').fill('2000');
  await getButton(page, 'Save pond').click();
  await logWaterTest(page, { pH: '7.4' });
  await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
  await page.context().setOffline(false);
  await expect(getText(page, 'Room for every pond')).toBeVisible();

  await createAccount({ email: account.email, plan: 'premium' });
  await page.goto('/sync');
  await getButton(page, 'Retry').click();

  await expect.poll(() => account.listRecords('waterTest')).toHaveLength(1);
});

test('a long pond list scrolls to its last pond', async ({ openPhone }) => {
  const account = await createAccount({ plan: 'premium' });
  for (let number = 1; number <= 12; number++)
    await account.createRecord('pond', {
      name: `Pond ${number}`,
      volumeL: 900,
    });
  const page = await openPhone({ account });
  await getButton(page, /^Pond 1/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getButton(page, 'Log test: Pond 12')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 30_000 });
});
