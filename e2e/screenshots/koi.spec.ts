import { API_URL } from '../support/environment';
import { openBeforeFirstPull } from '../support/firstPull';
import { expect, getButton, getField, getText } from '../support/fixtures';
import { addGalleryPhotos, createKoiPhotoFile } from '../support/koi';
import { openScreen } from '../support/screens';
import { defineScreenshots } from '../support/screenshots';

function openTab(page, name) {
  return page.getByRole('tab', { name }).last().click();
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, 2000);
}

defineScreenshots(
  'koi list',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const page = await openPhone({
      account: await openDemoAccount(),
      path: '/koi',
    });
    await expect(getButton(page, /^Hana/)).toBeVisible();
    await capture(page, 'koi-list');
    await getButton(page, t('koi:filter.title')).click();
    await capture(page, 'koi-filter');
    await getButton(page, t('common:actions.close')).click();
    await page.getByRole('searchbox').fill('beni');
    await capture(page, 'koi-no-matches');
    await getButton(page, t('koi:list.searchPast')).click();
    await capture(page, 'koi-past');
    await getButton(page, /^Beni/).click();
    await capture(page, 'koi-deceased');
  }
);

defineScreenshots(
  'koi detail',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const account = await openDemoAccount();
    const { id } = (await account.listRecords('koi')).find(
      ({ name }) => name === 'Hana'
    );
    const page = await openPhone({ account, path: `/koi/${id}` });
    const close = () => getButton(page, t('common:actions.close')).click();
    await expect(getButton(page, t('koi:add.measurement'))).toBeVisible();
    await capture(page, 'koi-detail');
    await getButton(page, t('koi:add.measurement')).click();
    await capture(page, 'koi-measurement');
    await close();
    await openTab(page, t('koi:tabs.family'));
    await scrollToEnd(page);
    await capture(page, 'koi-family');
    await openTab(page, t('koi:tabs.history'));
    await capture(page, 'koi-history-tab');
    await getButton(page, t('koi:add.entry')).click();
    await capture(page, 'koi-add-entry');
    await getButton(page, t('koi:history.kinds.treatment')).click();
    await capture(page, 'koi-treatment');
    await close();
    await getButton(page, t('common:actions.more')).click();
    await getButton(page, t('koi:move.title')).click();
    await capture(page, 'koi-move');
    await close();
    await getButton(page, t('common:actions.more')).click();
    await getButton(page, t('koi:death.title')).click();
    await capture(page, 'koi-death');
    await page.goto(`/koi/${id}/history`);
    await expect(getButton(page, t('koi:add.entry'))).toBeVisible();
    await capture(page, 'koi-history');
  }
);

defineScreenshots(
  'new koi',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    const page = await openPhone({ account, path: '/koi' });
    await page.route(`${API_URL}/media`, (route) =>
      route.fulfill({
        status: 413,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: {
          code: 'imageTooLarge',
          message: 'file is too large',
          details: {},
        },
      })
    );
    await expect(getText(page, t('koi:list.emptyTitle'))).toBeVisible();
    await capture(page, 'koi-empty');
    await getButton(page, t('koi:list.add')).click();
    await getButton(page, t('koi:form.save')).click();
    await capture(page, 'koi-form-errors');
    await getButton(page, t('koi:fields.variety')).click();
    await capture(page, 'koi-varieties');
    await page.getByRole('radio', { name: /昭和三色/ }).click();
    await getField(page, t('koi:fields.name')).fill(
      'Her Majesty Sakura of the Northern Lights'
    );
    await capture(page, 'koi-form');
    await addGalleryPhotos(
      page,
      [
        await createKoiPhotoFile('showa'),
        await createKoiPhotoFile('showa', '#345'),
      ],
      [t('common:photos.add'), t('common:photos.gallery')]
    );
    await expect(
      getButton(page, t('koi:form.removePhoto').replace('{{number}}', '2'))
    ).toBeVisible();
    await capture(page, 'koi-form-photos');
    await scrollToEnd(page);
    await capture(page, 'koi-form-end');
    await getButton(page, t('koi:form.save')).click();
    await expect(getText(page, t('koi:photos.uploadFailed'))).toBeVisible();
    await capture(page, 'koi-upload-failed');
    await openTab(page, t('koi:tabs.photos'));
    await scrollToEnd(page);
    await capture(page, 'koi-photos');
    await getButton(page, t('common:sync.failed')).click();
    await capture(page, 'koi-viewer');
  }
);

defineScreenshots(
  'koi access',
  async ({ t, capture, openPhone, createAccount }) => {
    await capture(await openPhone({ path: '/koi' }), 'koi-signed-out');

    const account = await createAccount({ plan: 'premium' });
    let koiId;
    for (let number = 1; number <= 11; number++) {
      koiId = await account.createRecord('koi', {
        name: `Tosai ${number}`,
        variety: 'shusui',
      });
    }
    const downgraded = await createAccount({
      email: account.email,
      plan: 'free',
    });
    const page = await openPhone({
      account: downgraded,
      path: `/koi/${koiId}`,
    });
    await expect(
      getText(page, t('koi:readOnly.planLocked.title'))
    ).toBeVisible();
    await capture(page, 'koi-locked');
    await openScreen(page, `/koi/${koiId}/measurement`);
    await capture(page, 'koi-measurement-locked');
    await openScreen(page, `/koi/${koiId}/history`);
    await capture(page, 'koi-history-empty');
    // `setOffline` would also block the artwork, which a phone has in its bundle.
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.goto(`/koi/${koiId}`);
    await expect(page.getByRole('status').last()).toBeVisible();
    await capture(page, 'koi-detail-offline');
    await openScreen(page, '/koi');
    await capture(page, 'koi-list-offline');

    await capture(
      await openBeforeFirstPull(openPhone, downgraded, '/koi'),
      'koi-loading'
    );
  }
);

defineScreenshots(
  'transferred koi',
  async ({ t, capture, openPhone, createAccount }) => {
    const [sender, recipient] = [await createAccount(), await createAccount()];
    const pondId = await sender.createRecord('pond', {
      name: 'Mud pond',
      volumeL: 80000,
    });
    const koiId = await sender.createRecord('koi', {
      name: 'Aoi',
      variety: 'asagi',
      pondId,
      acquiredOn: '2025-04-01',
    });
    await sender.createRecord('measurement', {
      koiId,
      date: '2025-06-01',
      lengthCm: 38,
    });
    await sender.createRecord('waterTest', {
      pondId,
      takenAt: '2025-07-01T10:00:00Z',
      tempC: 22,
      pH: 7.6,
      nitriteMgL: 0.2,
    });
    const transfer = await sender.call('POST', '/transfers', {
      koiId,
      toEmail: recipient.email,
    });
    await recipient.call('POST', `/transfers/${transfer.id}/accept`, {});
    const [copy] = await recipient.listRecords('koi');

    const senderPage = await openPhone({
      account: sender,
      path: `/koi/${koiId}`,
    });
    await expect(
      getText(senderPage, t('koi:readOnly.transferred.title'))
    ).toBeVisible();
    await capture(senderPage, 'koi-transferred');
    const recipientPage = await openPhone({
      account: recipient,
      path: `/koi/${copy.id}/history`,
    });
    await expect(getText(recipientPage, /Mud pond/)).toBeVisible();
    await capture(recipientPage, 'koi-received-history');
  }
);
