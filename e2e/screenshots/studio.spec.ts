import { randomUUID } from 'node:crypto';
import { callApi } from '../support/accounts';
import { API_URL } from '../support/environment';
import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
} from '../support/fixtures';
import { createKoiPhotoFile } from '../support/koi';
import { openScreen } from '../support/screens';
import { defineScreenshots } from '../support/screenshots';

const PREMIUM_COLUMNS = {
  plan: 'premium',
  studio_credits: 20,
  credits_reset_at: '2031-07-01',
};

function configureModel(account, body) {
  return callApi('PUT', `/dev/model?email=${account.email}`, { body });
}

async function createKoi(account, name, variety, sex, lengthCm, fields = {}) {
  const koiId = await account.createRecord('koi', {
    name,
    variety,
    sex,
    birthYear: 2021,
    ...fields,
  });
  await account.createRecord('measurement', {
    koiId,
    date: '2026-06-01',
    lengthCm,
  });
  return koiId;
}

async function scrollToText(page, text) {
  await getText(page, text).evaluate((element) => element.scrollIntoView());
}

defineScreenshots(
  'studio card',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount(PREMIUM_COLUMNS);
    await createKoi(account, 'Sumi', 'showa', 'm', 54);
    const page = await openPhone({ account, path: '/studio' });
    await expect(getText(page, t('studio:list.empty'))).toBeVisible();
    await capture(page, 'studio-list-empty');
    await getButton(page, t('studio:list.chooseKoi')).click();
    await page.getByRole('radio', { name: 'Sumi' }).click();
    await capture(page, 'studio-new');

    await configureModel(account, { outcome: 'timeout', delaySeconds: 8 });
    await getButton(page, t('studio:create.action')).click();
    await capture(page, 'studio-new-working');
    await expect(
      getText(page, t('subscription:imageFailure.modelTimeout.title'))
    ).toBeVisible();
    await capture(page, 'studio-new-failed');

    await configureModel(account, { outcome: 'answer' });
    await getButton(page, t('studio:create.action')).click();
    await expect(getButton(page, t('common:actions.share'))).toBeEnabled();
    await capture(page, 'studio-card');

    await getButton(page, t('studio:create.title')).click();
    await getButton(page, t('common:photos.add')).click();
    await chooseFiles(page, await createKoiPhotoFile('showa'), () =>
      getButton(page, t('common:photos.gallery')).click()
    );
    await expect(getText(page, t('studio:create.photoHint'))).toBeVisible();
    await capture(page, 'studio-new-photo');
    await getButton(page, t('studio:create.action')).click();
    await scrollToText(page, t('studio:card.otherCards'));
    await capture(page, 'studio-card-settings');
    await getButton(page, t('common:actions.back')).click();
    await capture(page, 'studio-list');

    const { cards } = await account.call('GET', '/studio-cards');
    await page.goto(cards[1].qrPayload);
    await capture(page, 'studio-public-page');
    await account.call('PATCH', `/studio-cards/${cards[1].id}`, {
      isPublic: false,
    });
    await page.reload();
    await capture(page, 'studio-public-page-off');

    const visitor = await openPhone({
      account: await createAccount(),
      path: `/cards/${cards[0].code}`,
    });
    await expect(getButton(visitor, t('studio:page.open'))).toBeVisible();
    await capture(visitor, 'studio-lookup-other-keeper');
  }
);

defineScreenshots(
  'card scanner',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openPhone({ account, path: '/studio/scan' });
    await expect(getField(page, 'QR code text')).toBeVisible();
    await capture(page, 'studio-scan');

    const deniedPage = await openPhone({
      account,
      path: '/studio/scan',
      denied: ['camera'],
    });
    await getField(deniedPage, t('studio:scan.code')).fill('AAAA-AAAA');
    await capture(deniedPage, 'studio-scan-denied');
    await getButton(deniedPage, t('studio:scan.find')).click();
    await expect(getText(deniedPage, t('studio:lookup.missing'))).toBeVisible();
    await capture(deniedPage, 'studio-lookup-missing');
  }
);

defineScreenshots(
  'pairing',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount(PREMIUM_COLUMNS);
    const page = await openPhone({ account, path: '/pairing' });
    await expect(getText(page, t('breeding:empty.title'))).toBeVisible();
    await capture(page, 'pairing-empty');
    await getButton(page, t('breeding:saved.title')).click();
    await expect(getText(page, t('breeding:saved.empty'))).toBeVisible();
    await capture(page, 'pairing-saved-empty');

    const hanaId = await createKoi(account, 'Hana', 'kohaku', 'f', 58);
    await createKoi(account, 'Riku', 'taishoSanke', 'm', 52, {
      traits: ['ginrin'],
    });
    await createKoi(account, 'Mochi', 'chagoi', 'f', 68);
    await createKoi(account, 'Kinta', 'yamabukiOgon', 'm', 38, {
      motherId: hanaId,
      birthYear: 2025,
    });
    await page.goto(`/pairing?koiId=${hanaId}`);
    await expect(getText(page, t('breeding:best.first'))).toBeVisible();
    await capture(page, 'pairing-planner');

    await getButton(page, 'Hana × Riku').click();
    await expect(getText(page, t('breeding:reasoning.source'))).toBeVisible();
    await capture(page, 'pairing-result');
    await scrollToText(page, t('breeding:result.suitability'));
    await capture(page, 'pairing-result-notes');
    await getButton(page, t('breeding:image.create')).click();
    await scrollToText(page, t('breeding:image.caption'));
    await capture(page, 'pairing-result-image');

    await configureModel(account, { outcome: 'refusal' });
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('breeding:choose.m')).click();
    await page.getByRole('radio', { name: 'Kinta' }).click();
    await getButton(page, t('breeding:analyse')).click();
    await expect(getText(page, t('breeding:reasoning.failed'))).toBeVisible();
    await capture(page, 'pairing-result-related');
    await getButton(page, t('breeding:image.create')).click();
    await scrollToText(page, t('subscription:imageFailure.modelFailed.title'));
    await capture(page, 'pairing-result-failed');

    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('breeding:saved.title')).click();
    await capture(page, 'pairing-saved');
  }
);

defineScreenshots(
  'subscription',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const koiId = await createKoi(account, 'Hana', 'kohaku', 'f', 58);
    const page = await openPhone({ account, path: `/studio/new/${koiId}` });
    await getButton(page, t('studio:create.action')).click();
    await capture(page, 'subscription-upgrade-sheet');

    await page.goto('/subscription');
    await getButton(page, t('subscription:purchase.restore')).click();
    await expect(
      getText(page, t('subscription:purchase.nothingToRestore'))
    ).toBeVisible();
    await capture(page, 'subscription-free');
    await getButton(page, '4.99').click();
    await expect(getText(page, t('subscription:details.manage'))).toBeVisible();
    await capture(page, 'subscription-premium');

    await createAccount({ email: account.email, studio_credits: 0 });
    await page.goto(`/studio/new/${koiId}`);
    await getButton(page, t('studio:create.action')).click();
    await expect(getText(page, t('subscription:credits.usedUp'))).toBeVisible();
    await capture(page, 'subscription-no-credits');
  }
);

defineScreenshots(
  'studio card without a connection',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount(PREMIUM_COLUMNS);
    const koiId = await createKoi(account, 'Sumi', 'showa', 'm', 54);
    await account.call('POST', '/studio-card', {
      requestId: randomUUID(),
      koiId,
    });
    const page = await openPhone({ account, path: `/koi/${koiId}` });
    await page.route(`${API_URL}/media/**`, (route) => route.abort());
    await getButton(page, t('studio:card.title')).click();
    await expect(getText(page, t('studio:card.imageFailed'))).toBeVisible();
    await capture(page, 'studio-card-image-failed');

    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.reload();
    await expect(
      getText(page, t('common:states.needsConnection'))
    ).toBeVisible();
    await capture(page, 'studio-card-offline');
    await openScreen(page, '/scan');
    await capture(page, 'scan-offline');
  }
);
