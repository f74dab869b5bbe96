import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { createAccount } from '../support/accounts';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures';

const WATER_TESTS = [
  {
    takenAt: '2025-06-16T22:39:38.123456Z',
    tempC: -0.5,
    pH: 7.45,
    nitriteMgL: 0,
    khDh: 5.602869,
    note: '=1+1',
  },
  {
    takenAt: '2025-01-02T03:04:05Z',
    ammoniaMgL: 0.025,
    nitrateMgL: 1000,
    ghDh: 40,
    note: ' "Grün"; 緑,\nzwei Zeilen',
  },
];

async function listTestValues(account) {
  const tests = await account.listRecords('waterTest');
  return tests
    .map(({ id, pondId, createdAt, ...values }) => values)
    .sort((first, second) => first.takenAt.localeCompare(second.takenAt));
}

async function createPondAccount(columns = {}) {
  const account = await createAccount(columns);
  const pondId = await account.createRecord('pond', {
    name: 'Garden',
    volumeL: 12000,
  });
  return { account, pondId };
}

for (const [language, exportLabel, shareLabel] of [
  ['en', 'Create export', 'Share'],
  ['de', 'Export erstellen', 'Teilen'],
]) {
  test(`water tests exported in ${language} import into another account unchanged`, async ({
    openPhone,
  }) => {
    const { account: sender, pondId } = await createPondAccount({ language });
    for (const values of WATER_TESTS)
      await sender.createRecord('waterTest', { pondId, ...values });
    const exportPage = await openPhone({ account: sender, path: '/export' });
    await getButton(exportPage, exportLabel).click();
    const download = exportPage.waitForEvent('download');
    await exportPage
      .getByRole('button', { name: shareLabel, exact: true })
      .click();
    const archive = await JSZip.loadAsync(
      await readFile(await (await download).path())
    );
    const buffer = await archive.file(/^water-tests\//)[0].async('nodebuffer');

    const { account: recipient } = await createPondAccount();
    const importPage = await openPhone({ account: recipient, path: '/more' });
    await getButton(importPage, 'Import water tests').click();
    const file = { name: 'Garden.csv', mimeType: 'text/csv', buffer };
    await chooseFiles(importPage, file, () =>
      getButton(importPage, 'Choose a file').click()
    );
    await getButton(importPage, 'Import 2 tests').click();
    await getButton(importPage, 'See the tests').click();

    await expect(getText(importPage, '=1+1')).toBeVisible();
    expect(await listTestValues(recipient)).toEqual(
      await listTestValues(sender)
    );
  });
}
