import {
  chooseFiles,
  expect,
  getButton,
  getField,
  getText,
} from '../support/fixtures';
import {
  createMeasurePhoto,
  dragHandleTo,
  holdHandleAt,
} from '../support/photoMeasure';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots(
  'photo measure',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount();
    const koiId = await account.createRecord('koi', {
      name: 'Hana',
      variety: 'kohaku',
    });
    const page = await openPhone({ account, path: `/koi/${koiId}/measure` });
    const getLabel = (handle) =>
      t('measure:handleLabel').replace(
        '{{name}}',
        t(`measure:handles.${handle}`)
      );
    await expect(getText(page, t('measure:tips.above'))).toBeVisible();
    await capture(page, 'measure-start');

    await chooseFiles(page, await createMeasurePhoto(), () =>
      getButton(page, t('common:photos.gallery')).click()
    );
    await expect(getField(page, t('measure:realLength'))).toBeVisible();
    await capture(page, 'measure-reference');
    await dragHandleTo(page, getLabel('referenceStart'), { x: 90, y: 430 });
    await dragHandleTo(page, getLabel('referenceEnd'), { x: 120, y: 430 });
    await capture(page, 'measure-too-short');
    await dragHandleTo(page, getLabel('referenceEnd'), { x: 190, y: 430 });
    await getField(page, t('measure:realLength')).fill('10');
    await getButton(page, t('measure:next')).click();
    await dragHandleTo(page, getLabel('tail'), { x: 510, y: 240 });
    await holdHandleAt(page, getLabel('nose'), { x: 90, y: 240 });
    await capture(page, 'measure-magnifier');
    await page.mouse.up();
    await getButton(page, t('measure:zoomIn')).click();
    await capture(page, 'measure-zoomed');
  }
);

defineScreenshots(
  'compare',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const page = await openPhone({
      account: await openDemoAccount(),
      path: '/compare',
    });
    await expect(getText(page, t('compare:table.title'))).toBeVisible();
    await capture(page, 'compare-by-date');
    await page.getByRole('radio', { name: t('compare:axis.age') }).click();
    await page.getByRole('checkbox', { checked: false }).first().click();
    await page.getByRole('checkbox', { checked: false }).first().click();
    await capture(page, 'compare-by-age');
    for (let count = 6; count > 1; count--)
      await page.getByRole('checkbox', { checked: true }).last().click();
    await capture(page, 'compare-one-koi');
  }
);

defineScreenshots(
  'compare without koi',
  async ({ t, capture, openPhone, createAccount }) => {
    const page = await openPhone({
      account: await createAccount(),
      path: '/compare',
    });
    await expect(getText(page, t('compare:empty.title'))).toBeVisible();
    await capture(page, 'compare-empty');
  }
);

defineScreenshots(
  'family tree',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const account = await openDemoAccount();
    const koiList = await account.listRecords('koi');
    const getPath = (name) =>
      `/koi/${koiList.find((koi) => koi.name === name).id}/family`;
    const page = await openPhone({ account, path: getPath('Momiji') });
    await expect(getText(page, t('family:grandparents'))).toBeVisible();
    await capture(page, 'family-tree');
    await getButton(page, t('family:link.father')).click();
    await capture(page, 'family-link');
    await getButton(page, t('family:external.title')).click();
    await capture(page, 'family-link-by-name');

    await page.goto(getPath('Taro'));
    await expect(getText(page, t('family:thisKoi'))).toBeVisible();
    await capture(page, 'family-offspring');
  }
);
