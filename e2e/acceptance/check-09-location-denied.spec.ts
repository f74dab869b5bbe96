import { expect, getButton, getText, test } from '../support/fixtures';

test('with location denied, the vet finder searches by city', async ({
  openPhone,
}) => {
  const page = await openPhone({ path: '/vets', denied: ['location'] });
  await expect(getText(page, 'Location is off')).toBeVisible();

  await page
    .getByRole('searchbox', { name: 'Search for a city' })
    .fill('London');
  await getButton(page, /^London\s*United Kingdom/).click();

  await expect(getText(page, 'Lily Pond Aquatic Vets')).toBeVisible();
});
