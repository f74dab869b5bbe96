import { getButton, getField, getText } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const DAY_MS = 86_400_000;
const getInstant = (ageDays) =>
  new Date(Date.now() - ageDays * DAY_MS).toISOString();

/** Returns an account with a pond that has `tests`, the first being the latest. */
async function createPond(createAccount, tests = []) {
  const account = await createAccount();
  const pondId = await account.createRecord('pond', {
    name: 'Garden',
    volumeL: 12000,
  });
  const testIds = [];
  for (const [index, values] of tests.entries())
    testIds.push(
      await account.createRecord('waterTest', {
        pondId,
        takenAt: getInstant(0.1 + 7 * index),
        ...values,
      })
    );
  return { account, pondId, testId: testIds[0] };
}

async function scrollTo(page, text) {
  await getText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' })
  );
}

async function fillFields(page, t, values) {
  for (const [key, text] of Object.entries(values))
    await getField(page, t(key)).fill(text);
}

defineScreenshots('guest calculators', async ({ t, capture, openPhone }) => {
  const page = await openPhone({ path: '/calculators' });
  const openCalculator = (key) =>
    getButton(page, new RegExp(`^${t(key)}`)).click();
  const goBack = () =>
    getButton(page, new RegExp(`^${t('common:actions.back')}$`)).click();
  await getText(page, t('calculators:salt.description')).waitFor();
  await capture(page, 'calculators-list');

  await openCalculator('feeding:calculatorTitle');
  await getField(page, t('feeding:temperature')).waitFor();
  await capture(page, 'feeding-calculator-empty');
  await page.getByRole('radio', { name: t('feeding:byCount') }).click();
  await fillFields(page, t, {
    'feeding:temperature': '10',
    'feeding:fishCount': '8',
    'feeding:averageLength': '50',
  });
  await capture(page, 'feeding-calculator');
  await goBack();

  await openCalculator('calculators:volume.title');
  await fillFields(page, t, {
    'calculators:volume.length': '4',
    'calculators:volume.width': '2',
    'calculators:volume.depth': '1,5',
  });
  await capture(page, 'calculators-volume');
  await goBack();

  await openCalculator('calculators:salt.title');
  await fillFields(page, t, {
    'calculators:fields.volume': '12000',
    'calculators:salt.current': '0,1',
    'calculators:salt.target': '0,4',
  });
  await capture(page, 'calculators-salt');
  await fillFields(page, t, { 'calculators:salt.target': '0,8' });
  await capture(page, 'calculators-salt-refused');
});

defineScreenshots(
  'a pond in trouble',
  async ({ t, capture, openPhone, createAccount }) => {
    const { account, pondId, testId } = await createPond(createAccount, [
      {
        tempC: 22,
        pH: 6.4,
        ammoniaMgL: 1,
        nitriteMgL: 0.3,
        nitrateMgL: 60,
        khDh: 2,
      },
      { tempC: 21, pH: 7.2 },
    ]);
    const page = await openPhone({ account, path: `/tests/${testId}` });
    await getText(page, t('findings:headline.phFalling')).waitFor();
    await capture(page, 'findings-red');
    await scrollTo(page, t('reminders:retest.offer'));
    await capture(page, 'findings-retest');

    await page.goto(`/ponds/${pondId}/feeding`);
    await getText(page, t('feeding:suspended')).waitFor();
    await capture(page, 'feeding-plan-suspended');

    await page.goto(`/calculators?pondId=${pondId}`);
    for (const calculator of ['bakingSoda', 'waterChange', 'freeAmmonia']) {
      await getButton(
        page,
        new RegExp(`^${t(`calculators:${calculator}.title`)}`)
      ).click();
      await page.getByRole('textbox').first().waitFor();
      await capture(page, `calculators-${calculator}`);
      await getButton(
        page,
        new RegExp(`^${t('common:actions.back')}$`)
      ).click();
    }
  }
);

defineScreenshots(
  'a new pond',
  async ({ t, capture, openPhone, createAccount }) => {
    const { account, pondId } = await createPond(createAccount);
    const page = await openPhone({
      account,
      path: `/ponds/${pondId}/journal`,
      denied: ['notifications'],
    });
    await getText(page, t('journal:empty.title')).waitFor();
    await capture(page, 'journal-empty');
    await getButton(page, t('journal:add')).click();
    await fillFields(page, t, { 'journal:form.amount': '1200' });
    await capture(page, 'journal-form');

    await page.goto('/reminders');
    await getText(page, t('reminders:empty.title')).waitFor();
    await capture(page, 'reminders-empty');
    await getButton(page, t('reminders:add')).click();
    await getField(page, t('reminders:form.name')).waitFor();
    await capture(page, 'reminders-form');
    await getButton(page, t('reminders:form.save')).click();
    await getText(page, t('reminders:permission.title')).waitFor();
    await capture(page, 'reminders-denied');
  }
);

defineScreenshots(
  'the demo journal',
  async ({ t, capture, openPhone, openDemoAccount }) => {
    const account = await openDemoAccount();
    const [garden, quarantine] = await Promise.all(
      ['Garden', 'Quarantine'].map(async (name) =>
        (await account.listRecords('pond')).find((pond) => pond.name === name)
      )
    );
    const page = await openPhone({ account });
    await scrollTo(page, t('reminders:seeAll'));
    await capture(page, 'reminders-today');

    await page.goto(`/ponds/${garden.id}`);
    await scrollTo(page, t('journal:tools.title'));
    await capture(page, 'journal-overview');
    for (const [hintKey, textKey, name] of [
      ['journal:tools.journalHint', 'journal:waterTest', 'journal-timeline'],
      ['journal:tools.remindersHint', 'reminders:upcoming', 'reminders-list'],
      ['journal:tools.summaryHint', 'summary:intro', 'journal-summary'],
      ['feeding:planTitle', 'feeding:plan.basis', 'feeding-plan'],
    ]) {
      await getButton(page, t(hintKey)).click();
      await getText(page, t(textKey)).waitFor();
      await capture(page, name);
      await getButton(
        page,
        new RegExp(`^${t('common:actions.back')}$`)
      ).click();
    }

    await page.goto(`/ponds/${garden.id}/charts`);
    await getText(page, t('journal:markers.waterChange')).waitFor();
    await capture(page, 'journal-chart-markers');

    await page.goto(`/calculators/bakingSoda?pondId=${quarantine.id}`);
    await getText(page, 'Quarantine').waitFor();
    await fillFields(page, t, { 'calculators:fields.ammonia': '0' });
    await scrollTo(page, t('calculators:dose.log'));
    await capture(page, 'calculators-dose');
  }
);
