import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';

test('a guest with 5,000 g of fish at 15 °C gets 50 g a day in 2 feeds', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await getButton(page, 'Feeding calculator').click();

  await getField(page, 'Water temperature').fill('15');
  await getField(page, 'Total fish weight').fill('5,000');

  await expect(getText(page, /^50\sg$/)).toBeVisible();
  await expect(getText(page, '2 feeds')).toBeVisible();
});
