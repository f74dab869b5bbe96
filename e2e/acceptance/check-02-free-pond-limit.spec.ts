import { expect, getButton, getText, test } from '../support/fixtures';
import { createAccountWithPond } from '../support/ponds';

test('a second pond on the free plan opens the Upgrade sheet', async ({
  openPhone,
}) => {
  const { account } = await createAccountWithPond();
  const page = await openPhone({ account });
  await expect(getText(page, 'Garden')).toBeVisible();

  await getButton(page, 'Add pond').click();

  await expect(getText(page, 'Room for every pond')).toBeVisible();
  expect(await account.listRecords('pond')).toHaveLength(1);
});
