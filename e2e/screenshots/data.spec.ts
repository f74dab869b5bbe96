import { chooseFiles, expect, getButton, getText } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const LOG = `Garden pond
Date;Temp;pH;NO2 (ppm);dKH;Weather;Notes
03/04/2025;52;7,4;0;6;rain;
05/04/2025;55;7,2;0,25;5;sun;Filter cleaned
07/04/2025;58;high;0,1;5;sun;
09/04/2025;;;;;rain;
11/04/2025;61;7,6;0;7;cloud;`;

defineScreenshots(
  'import',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    const page = await openPhone({ account, path: '/import' });
    const pickFile = (buttonKey, name, text) =>
      chooseFiles(
        page,
        { name, mimeType: 'text/csv', buffer: Buffer.from(text) },
        () => getButton(page, t(buttonKey)).click()
      );
    await expect(getText(page, t('data:import.introTitle'))).toBeVisible();
    await capture(page, 'import-start');

    await pickFile('data:import.chooseFile', 'scan.pdf', '%PDF-1.7');
    await expect(getText(page, t('data:import.refused'))).toBeVisible();
    await capture(page, 'import-refused');

    await pickFile('data:import.otherFile', 'water log.csv', LOG);
    await expect(getButton(page, t('data:import.answerFirst'))).toBeVisible();
    await capture(page, 'import-questions');
    await page
      .getByRole('checkbox', { name: t('data:import.dateOrders.dayFirst') })
      .click();
    await page.getByRole('checkbox', { name: '°F' }).click();
    const submitButton = getButton(
      page,
      t('data:import.submit_other').replace('{{number}}', '3')
    );
    await expect(submitButton).toBeEnabled();
    await capture(page, 'import-preview');
    await getButton(page, 'dKH').click();
    await capture(page, 'import-column');
    await getButton(page, t('common:actions.done')).click();

    const pausedRequest = new Promise((resolve) =>
      page.route('**/import?dryRun=false*', resolve, { times: 1 })
    );
    await submitButton.click();
    const route = await pausedRequest;
    await capture(page, 'import-progress');
    await route.continue();
    await expect(getButton(page, t('data:import.showTests'))).toBeVisible();
    await capture(page, 'import-done');
  }
);

defineScreenshots(
  'export and deletion',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const page = await openPhone({
      account: await openDemoAccount(),
      path: '/delete-account',
    });
    await expect(getText(page, t('data:deletion.consequences'))).toBeVisible();
    await capture(page, 'deletion');
    await getButton(page, t('data:deletion.action')).click();
    await capture(page, 'deletion-confirm');
    await getButton(page, t('common:actions.cancel')).click();

    await getButton(page, t('data:deletion.exportFirst')).click();
    await expect(getText(page, t('data:export.contents'))).toBeVisible();
    await capture(page, 'export-start');
    const pausedRequest = new Promise((resolve) =>
      page.route('**/account/export', resolve, { times: 1 })
    );
    await getButton(page, t('data:export.start')).click();
    const route = await pausedRequest;
    await capture(page, 'export-progress');
    await route.continue();
    await expect(getText(page, t('data:export.ready'))).toBeVisible();
    await capture(page, 'export-ready');

    await page.context().setOffline(true);
    await getButton(page, t('data:export.again')).click();
    await expect(getText(page, t('data:export.incomplete'))).toBeVisible();
    await capture(page, 'export-offline');
    await getButton(page, t('common:actions.back')).click();
    await capture(page, 'deletion-offline');
  }
);

defineScreenshots(
  'import without a pond or a connection',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const page = await openPhone({ account, path: '/import' });
    await expect(getText(page, t('data:import.noPond'))).toBeVisible();
    await capture(page, 'import-no-pond');
    await account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    await expect(getText(page, t('data:import.introTitle'))).toBeVisible();
    await page.context().setOffline(true);
    await expect(getText(page, t('data:import.offline'))).toBeVisible();
    await capture(page, 'import-offline');
  }
);
