import { createAccount } from '../support/accounts';
import { configureFakeModel, createCrashingPond } from '../support/advisor';
import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';
import { createJpegFile } from '../support/images';

test("the advisor's read of a test appears on a second phone", async ({
  openPhone,
}) => {
  const account = await createAccount();
  const path = `/tests/${await createCrashingPond(account)}`;
  const firstPhone = await openPhone({ account, path });

  await getButton(firstPhone, 'Ask advisor to read').click();

  await expect(getText(firstPhone, 'Your pH can crash')).toBeVisible();
  await expect(
    getText(await openPhone({ account, path }), 'Your pH can crash')
  ).toBeVisible();
});

test('a question with a photo is kept through a timeout and answered on retry', async ({
  openPhone,
}) => {
  const account = await createAccount();
  await configureFakeModel(account, { outcome: 'timeout' });
  const page = await openPhone({ account, path: '/advisor' });
  await getButton(page, 'Ask a question').click();
  await getButton(page, 'Attach a photo').click();
  await chooseFiles(page, await createJpegFile(), () =>
    getButton(page, 'Choose from gallery').click()
  );
  await getButton(page, 'Send').click();
  await expect(getText(page, 'That took too long')).toBeVisible();

  await configureFakeModel(account, { outcome: 'answer' });
  await getButton(page, 'Retry').click();

  await expect(
    page.getByRole('heading', { name: 'Check the water, then the skin' })
  ).toBeVisible();
});

test('a scan fills the koi form', async ({ openPhone }) => {
  const page = await openPhone({
    account: await createAccount(),
    path: '/koi',
  });
  await getButton(page, 'Add koi').click();
  await getButton(page, 'Scan with AI').click();

  await chooseFiles(page, await createJpegFile(), () =>
    getButton(page, 'Choose from gallery').click()
  );
  await getButton(page, 'Use this result').click();

  await expect(getField(page, 'Length')).toHaveValue('42');
  await expect(getText(page, 'Yamabuki Ogon')).toBeVisible();
});
