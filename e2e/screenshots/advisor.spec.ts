import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  BERLIN,
  configureFakeModel,
  createCrashingPond,
} from '../support/advisor';
import { API_URL } from '../support/environment';
import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
} from '../support/fixtures';
import { createJpegFile } from '../support/images';
import { defineScreenshots } from '../support/screenshots';

async function createKoiPhoto() {
  const buffer = await sharp('assets/koi/kohaku.webp')
    .rotate(90)
    .flatten({ background: '#1f5f66' })
    .jpeg()
    .toBuffer();
  return { name: 'koi.jpg', mimeType: 'image/jpeg', buffer };
}

defineScreenshots(
  'advisor',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    await createCrashingPond(account);
    const page = await openPhone({ account, path: '/advisor' });
    await expect(getText(page, t('advisor:home.suggestions'))).toBeVisible();
    await capture(page, 'advisor-empty');
    await getButton(page, t('advisor:home.ask')).click();
    await capture(page, 'advisor-new');
    await getButton(page, t('advisor:attach.addRecord')).click();
    await capture(page, 'advisor-attach');
    await getButton(page, t('advisor:attach.test.hint')).click();
    await capture(page, 'advisor-attach-test');
    await page.getByRole('radio').first().click();
    await getField(page, t('advisor:chat.placeholder')).fill(
      'One koi is gasping at the surface.'
    );
    await capture(page, 'advisor-draft');
    await configureFakeModel(account, { delaySeconds: 3 });
    await getButton(page, t('advisor:chat.send')).click();
    await capture(page, 'advisor-waiting');
    await expect(getButton(page, t('advisor:delete.action'))).toBeVisible();
    await capture(page, 'advisor-answer');
    await getButton(page, t('common:actions.back')).click();
    await capture(page, 'advisor-threads');
  }
);

defineScreenshots(
  'advisor failures',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openPhone({ account, path: `/advisor/${randomUUID()}` });
    await configureFakeModel(account, { outcome: 'timeout' });
    await getButton(page, t('advisor:attach.addPhoto')).click();
    await chooseFiles(page, await createKoiPhoto(), () =>
      getButton(page, t('common:photos.gallery')).click()
    );
    await getButton(page, t('advisor:chat.send')).click();
    await expect(
      getText(page, t('advisor:failure.modelTimeout.title'))
    ).toBeVisible();
    await capture(page, 'advisor-timeout');
    await configureFakeModel(account, { outcome: 'unavailable' });
    await getButton(page, t('common:actions.retry')).click();
    await expect(
      getText(page, t('advisor:failure.modelUnavailable.title'))
    ).toBeVisible();
    await capture(page, 'advisor-unavailable');
    await page.context().setOffline(true);
    await getField(page, t('advisor:chat.placeholder')).fill(
      'Three dead, could it be KHV?'
    );
    await getButton(page, t('advisor:chat.send')).click();
    await expect(
      getText(page, t('advisor:failure.network.message'))
    ).toBeVisible();
    await capture(page, 'advisor-offline');
    await getButton(page, t('common:actions.back')).click();

    const guestPage = await openPhone({ path: '/advisor' });
    await expect(
      getText(guestPage, t('advisor:home.guestMessage'))
    ).toBeVisible();
    await capture(guestPage, 'advisor-guest');
  }
);

defineScreenshots(
  'water test read',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openPhone({
      account,
      path: `/tests/${await createCrashingPond(account)}`,
    });
    await getButton(page, t('advisor:read.ask')).scrollIntoViewIfNeeded();
    await capture(page, 'advisor-read-button');
    await getButton(page, t('advisor:read.ask')).click();
    await getButton(page, t('advisor:read.continue')).scrollIntoViewIfNeeded();
    await capture(page, 'advisor-read');
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.reload();
    await getButton(page, t('advisor:read.continue')).scrollIntoViewIfNeeded();
    await capture(page, 'advisor-read-offline');
  }
);

defineScreenshots('scan', async ({ t, capture, openPhone, createAccount }) => {
  const account = await createAccount();
  const page = await openPhone({ account, path: '/koi-form' });
  const openGallery = () => getButton(page, t('common:photos.gallery')).click();
  await getButton(page, t('scan:title')).click();
  await capture(page, 'scan-start');
  await chooseFiles(
    page,
    await createJpegFile({ background: '#1f5f66' }),
    openGallery
  );
  await expect(getText(page, t('scan:noFish.title'))).toBeVisible();
  await capture(page, 'scan-no-fish');
  await configureFakeModel(account, { outcome: 'refusal', delaySeconds: 3 });
  await chooseFiles(page, await createKoiPhoto(), openGallery);
  await expect(getText(page, t('scan:scanning'))).toBeVisible();
  await capture(page, 'scan-waiting');
  await expect(getText(page, t('scan:failed'))).toBeVisible();
  await capture(page, 'scan-failed');
  await configureFakeModel(account, {});
  await getButton(page, t('common:actions.retry')).click();
  await expect(getButton(page, t('scan:accept'))).toBeVisible();
  await capture(page, 'scan-result');
  await getButton(page, t('scan:accept')).click();
  await capture(page, 'scan-form');
});

defineScreenshots('vet finder', async ({ t, capture, openPhone }) => {
  const page = await openPhone({ path: '/vets', ...BERLIN });
  await expect(getText(page, t('vets:results.askFirst'))).toBeVisible();
  await capture(page, 'vets-list');
  await page.getByRole('radio', { name: t('vets:view.map') }).click();
  await capture(page, 'vets-map');

  const deniedPage = await openPhone({ path: '/vets', denied: ['location'] });
  const searchField = deniedPage.getByRole('searchbox');
  await expect(searchField).toBeVisible();
  await capture(deniedPage, 'vets-denied');
  await searchField.fill('Qqqqq');
  await expect(getText(deniedPage, t('vets:city.noMatchTitle'))).toBeVisible();
  await capture(deniedPage, 'vets-no-city');
  await searchField.fill('Leipzig');
  await expect(getButton(deniedPage, /^Leipzig/)).toBeVisible();
  await capture(deniedPage, 'vets-cities');
  await deniedPage
    .getByRole('button', { name: /^Leipzig/ })
    .first()
    .click();
  await expect(getButton(deniedPage, /200/)).toBeVisible();
  await capture(deniedPage, 'vets-none-nearby');
  await getButton(deniedPage, t('vets:city.search')).click();
  await searchField.fill('Madrid');
  await deniedPage
    .getByRole('button', { name: /^Madrid/ })
    .first()
    .click();
  await expect(getText(deniedPage, t('vets:noData.title'))).toBeVisible();
  await capture(deniedPage, 'vets-no-data');
});
