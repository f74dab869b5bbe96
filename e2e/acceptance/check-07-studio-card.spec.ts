import jsQR from 'jsqr';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createAccount } from '../support/accounts';
import {
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../support/fixtures';

async function createCard(openPhone) {
  const account = await createAccount({ plan: 'premium', studio_credits: 1 });
  const koiId = await account.createRecord('koi', {
    name: 'Sumi',
    variety: 'showa',
  });
  await account.createRecord('measurement', {
    koiId,
    date: '2026-06-01',
    lengthCm: 54,
  });
  const page = await openPhone({ account, path: `/koi/${koiId}` });
  await getButton(page, 'Studio card').click();
  await getButton(page, 'Create card for 1 credit').click();
  await expect(
    page.getByRole('img', { name: 'QR code of this card' })
  ).toBeVisible();
  return { account, page };
}

async function decodeSharedCard(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const { data, width, height } = PNG.sync.read(
    readFileSync(await (await download).path())
  );
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

test('the last credit makes a card, and the next attempt shows the Upgrade sheet', async ({
  openPhone,
}) => {
  const { account, page } = await createCard(openPhone);
  await expect(getText(page, '0 of 20 studio credits left')).toBeVisible();
  expect((await account.call('GET', '/profile')).studioCredits).toBe(0);

  await getButton(page, 'New studio card').click();

  await expect(getText(page, 'No studio credits left')).toBeVisible();
});

test('the QR code in the shared image opens the public page', async ({
  openPhone,
}) => {
  const { page } = await createCard(openPhone);

  await page.goto(await decodeSharedCard(page));

  await expect(page.getByRole('heading', { name: 'Sumi' })).toBeVisible();
  await expect(page.getByText('54 cm')).toBeVisible();
});

test('scanning the shared image in the app opens the koi', async ({
  openPhone,
}) => {
  const { page } = await createCard(openPhone);
  const qrPayload = await decodeSharedCard(page);
  await page.goto('/studio/scan');

  await getField(page, 'QR code text').fill(qrPayload);
  await getField(page, 'QR code text').press('Enter');

  await expect(getButton(page, 'Add measurement')).toBeVisible();
  await expect(getText(page, 'Sumi')).toBeVisible();
});
