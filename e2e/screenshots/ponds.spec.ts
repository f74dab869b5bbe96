import { randomUUID } from 'node:crypto';
import { openBeforeFirstPull } from '../support/firstPull';
import { expect, getButton, getField, getText } from '../support/fixtures';
import { openScreen } from '../support/screens';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots(
  'ponds',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const page = await openPhone({ account: await openDemoAccount() });
    await expect(getButton(page, /^Garden/)).toBeVisible();
    await capture(page, 'ponds-list');
    await getButton(page, /^Garden/).click();
    await capture(page, 'ponds-overview');
    await getButton(page, t('ponds:overview.charts')).click();
    await page.getByTestId('pH-chart').click();
    await capture(page, 'water-charts');
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('water:history.title')).click();
    await capture(page, 'water-history');
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('ponds:delete.action')).click();
    await capture(page, 'ponds-delete');
  }
);

defineScreenshots(
  'water test',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const pondId = await account.createRecord('pond', {
      name: 'Quarantine',
      volumeL: 2000,
    });
    const takenAt = new Date(Date.now() - 3 * 86_400_000).toISOString();
    await account.createRecord('waterTest', {
      pondId,
      takenAt,
      tempC: 21.5,
      pH: 7,
      ammoniaMgL: 0,
      nitriteMgL: 0.05,
      nitrateMgL: 20,
      khDh: 3,
      ghDh: 7,
    });
    const page = await openPhone({ account, denied: ['camera'] });
    await getButton(page, t('water:logTest')).click();
    const texts = {
      tempC: '22',
      ammoniaMgL: '0.25',
      nitriteMgL: '0.3',
      nitrateMgL: '25',
      khDh: '2',
      pH: '6.2',
    };
    for (const [parameter, text] of Object.entries(texts))
      await getField(page, t(`water:parameters.${parameter}`)).fill(text);
    await capture(page, 'water-form');
    await getField(page, 'GH').fill('125');
    await capture(page, 'water-form-error');
    await getField(page, 'GH').fill('');
    await getButton(page, t('water:form.addPhoto')).click();
    await getButton(page, t('common:photos.camera')).click();
    await capture(page, 'water-camera-denied');
    await getButton(page, t('common:actions.notNow')).click();
    await page.context().setOffline(true);
    await getButton(page, t('water:form.save')).click();
    await expect(getButton(page, t('water:form.editTitle'))).toBeVisible();
    await capture(page, 'water-detail-offline');
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, /^Quarantine/).click();
    await capture(page, 'ponds-overview-offline');
  }
);

defineScreenshots(
  'first pond',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openBeforeFirstPull(openPhone, account);
    await capture(page, 'ponds-loading');
    await openScreen(page, `/ponds/${randomUUID()}`);
    await capture(page, 'ponds-overview-loading');
    await page.unrouteAll();
    await page.reload();
    await expect(getText(page, t('common:states.missing'))).toBeVisible();
    await capture(page, 'ponds-overview-missing');
    await openScreen(page, '/');
    await expect(getText(page, t('ponds:list.empty'))).toBeVisible();
    await capture(page, 'ponds-empty');
    await page.context().setOffline(true);
    await getButton(page, t('ponds:list.add')).click();
    await getField(page, t('ponds:form.name')).fill('Quarantine');
    await getField(page, t('ponds:form.volume')).fill('12');
    await getButton(page, t('ponds:form.save')).click();
    await capture(page, 'ponds-form-error');
    await getField(page, t('ponds:form.volume')).fill('2000');
    await getButton(page, t('ponds:form.save')).click();
    await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    await page.context().setOffline(false);
    await expect(
      getText(page, t('upgrade:reasons.pondCount.title'))
    ).toBeVisible();
    await capture(page, 'ponds-upgrade');
    await page.goto('/sync');
    await expect(getButton(page, t('account:sync.correct'))).toBeVisible();
    await capture(page, 'account-sync-failed');
  }
);

defineScreenshots(
  'downgraded pond',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount({ plan: 'premium' });
    await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    const pondId = await account.createRecord('pond', {
      name: 'The lower pond by the old boathouse',
      volumeL: 48000,
    });
    const page = await openPhone({
      account: await createAccount({ email: account.email, plan: 'free' }),
      path: `/ponds/${pondId}`,
    });
    await expect(getText(page, t('ponds:readOnly.message'))).toBeVisible();
    await capture(page, 'ponds-read-only');
    await getButton(page, t('ponds:overview.charts')).click();
    await capture(page, 'water-charts-empty');
    await openScreen(page, `/ponds/${pondId}/tests`);
    await capture(page, 'water-history-empty');
    await openScreen(page, '/');
    await getText(page, t('ponds:readOnly.title')).scrollIntoViewIfNeeded();
    await capture(page, 'ponds-list-locked');
  }
);

defineScreenshots(
  'pond without a recent test',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const pondId = await account.createRecord('pond', {
      name: 'Garden',
      volumeL: 12000,
    });
    const testId = await account.createRecord('waterTest', {
      pondId,
      takenAt: new Date(Date.now() - 60 * 86_400_000).toISOString(),
      tempC: 22,
      pH: 7.6,
    });
    const koiId = await account.createRecord('koi', {
      name: 'Hana',
      variety: 'kohaku',
      pondId,
    });
    await account.createRecord('measurement', {
      koiId,
      date: '2026-06-01',
      lengthCm: 58,
    });
    const page = await openPhone({ account, path: `/ponds/${pondId}` });
    await expect(
      getText(page, t('feeding:today.measureTemperature'))
    ).toBeVisible();
    await capture(page, 'ponds-overview-stale');
    await openScreen(page, `/tests/${testId}`);
    await capture(page, 'water-detail-old');
    await openScreen(page, `/ponds/${pondId}/log-test`);
    await getField(page, 'KH').fill('6');
    await page.reload();
    await expect(getText(page, t('water:form.draftRestored'))).toBeVisible();
    await capture(page, 'water-form-draft');
    await getButton(page, t('water:form.save')).click();
    await expect(
      getText(page, t('findings:allGood.partialTitle'))
    ).toBeVisible();
    await capture(page, 'water-detail-good');

    await openScreen(page, `/ponds/${pondId}`);
    await getButton(page, t('ponds:archive.action')).click();
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: t('ponds:archive.action') })
      .click();
    await getButton(page, /^Garden/).click();
    await expect(getButton(page, t('ponds:archive.restore'))).toBeVisible();
    await capture(page, 'ponds-archived');
  }
);

defineScreenshots(
  'many ponds',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount({ plan: 'premium' });
    const pondIds = [];
    for (const name of ['Tosai', 'Nisai', 'Sansai', 'Mud 1', 'Mud 2', 'Sale'])
      pondIds.push(
        await account.createRecord('pond', { name, volumeL: 40000 })
      );
    const [pondId] = pondIds;
    const koiIds = [];
    for (let number = 1; number <= 12; number++) {
      const koi = { pondId, name: `T-${number}`, variety: 'kohaku' };
      koiIds.push(await account.createRecord('koi', koi));
    }
    await account.createRecord('reminder', {
      pondId,
      type: 'waterChange',
      title: t('journal:types.waterChange'),
      dueAt: new Date().toISOString(),
    });
    const page = await openPhone({ account });
    await expect(getButton(page, /^Tosai/)).toBeVisible();
    await capture(page, 'ponds-many');
    await page.getByRole('searchbox').fill('Lake');
    await capture(page, 'ponds-many-no-match');
    await openScreen(page, `/koi/${koiIds[0]}/move`);
    await capture(page, 'koi-move-many-ponds');
    await openScreen(page, `/ponds/${pondId}/summary`);
    await capture(page, 'summary-many-koi');
  }
);
