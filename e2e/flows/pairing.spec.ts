import { createAccount } from '../support/accounts';
import { expect, getButton, getText, test } from '../support/fixtures';

test('a free keeper analyses the best pair, upgrades and gets the offspring image', async ({
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
    sex: 'f',
  });
  await account.createRecord('koi', {
    name: 'Riku',
    variety: 'taishoSanke',
    sex: 'm',
  });
  const page = await openPhone({ account, path: '/more' });

  await getButton(page, 'Plan a pairing').click();
  await getButton(page, 'Hana × Riku').click();
  await expect(getText(page, '22.5 %')).toBeVisible();
  await expect(getText(page, 'The largest group of fry')).toBeVisible();

  await getButton(page, 'Generate image for 1 credit').click();
  await getButton(page, 'Upgrade for').click();
  await expect(getText(page, '20 of 20 studio credits left')).toBeVisible();
  await getButton(page, 'Generate image for 1 credit').click();

  await expect(getText(page, 'Real fry will look different')).toBeVisible();
  expect((await account.call('GET', '/profile')).studioCredits).toBe(19);
});
