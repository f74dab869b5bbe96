import { screen } from '@testing-library/react-native';
import {
  buildKoi,
  buildPond,
  buildRecord,
  buildWaterTest,
  getInstantDaysAgo,
} from '@/testing/records';
import {
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const pond = buildPond();

function buildEvent(fields) {
  return buildRecord('pondEvent', {
    pondId: pond.id,
    at: getInstantDaysAgo(2),
    ...fields,
  });
}

function openScreen(route, records = {}, options = {}) {
  return renderApp({
    route,
    params: { pondId: pond.id },
    records: { pond: [pond], ...records },
    ...options,
  });
}

describe('the journal', () => {
  const records = {
    waterTest: [buildWaterTest(pond, { pH: 7.6 })],
    pondEvent: [buildEvent({ type: 'waterChange', amount: 1200 })],
  };

  test('shows tests and entries together', async () => {
    await openScreen('Journal', records);

    expect(screen.getByLabelText('pH 7.6, Good')).toBeOnTheScreen();
    expect(screen.getByText('Water change · 1,200 L')).toBeOnTheScreen();
  });

  test('explains a filter without entries', async () => {
    await openScreen('Journal', records);

    await pressButton('Treatments', 'checkbox');

    expect(screen.getByText('No entries of this kind')).toBeOnTheScreen();
  });

  test('shows an entry that is added offline', async () => {
    await openScreen('Journal', {}, { isOffline: true });

    await pressButton('Add entry');
    await typeInto('Amount (optional)', '1.200');
    await pressButton('Save entry');

    expect(screen.getByText('Water change · 1,200 L')).toBeOnTheScreen();
  });

  test('refuses a treatment without a description', async () => {
    await openScreen('JournalEntryForm');

    await pressButton('Treatment', 'checkbox');
    await pressButton('Save entry');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('does not carry litres over to a dose in grams', async () => {
    await openScreen('JournalEntryForm');

    await typeInto('Amount (optional)', '1200');
    await pressButton('Salt', 'checkbox');

    expect(screen.getByLabelText('Amount (optional)')).toHaveDisplayValue('');
  });

  test('keeps the exact amount when only the note is edited in gallons', async () => {
    await openScreen('Journal', records, {
      profile: { volumeUnit: 'usGallon' },
    });

    await pressButton(/^Water change/);
    await typeInto('Note (optional)', 'After rain');
    await pressButton('Save entry');

    expect(listRecords('pondEvent')).toMatchObject([
      { amount: 1200, text: 'After rain' },
    ]);
  });

  test('deletes an entry after asking', async () => {
    await openScreen('Journal', records);

    await pressButton(/^Water change/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(listRecords('pondEvent')).toEqual([]);
  });

  test('marks its entries on the water charts', async () => {
    await openScreen('WaterCharts', records);

    expect(screen.getByTestId('chart-marker-waterChange')).toBeOnTheScreen();
  });
});

describe('the pond overview', () => {
  const feedingPlan = [
    buildRecord('feedingPlan', {
      pondId: pond.id,
      foodType: 'staple',
      gramsPerDay: 50,
      feedsPerDay: 2,
      totalWeightG: 5000,
      computedAt: getInstantDaysAgo(1),
    }),
  ];
  const earlierTest = buildWaterTest(pond, {
    tempC: 9,
    takenAt: getInstantDaysAgo(10),
  });

  test('counts a feed that is logged with one tap', async () => {
    await openScreen('PondOverview', {
      feedingPlan,
      waterTest: [buildWaterTest(pond, { tempC: 15 })],
    });

    await pressButton('Log feed');

    expect(screen.getByText('25 g of 50 g')).toBeOnTheScreen();
  });

  test('says that the ration follows an old temperature', async () => {
    await openScreen('PondOverview', { feedingPlan, waterTest: [earlierTest] });

    expect(
      screen.getByText('Feeding still follows 9.0 °C, measured 10 days ago')
    ).toBeOnTheScreen();
  });

  test('gives spring advice for cool water that is warming', async () => {
    await openScreen('PondOverview', {
      waterTest: [buildWaterTest(pond, { tempC: 12 }), earlierTest],
    });

    expect(screen.getByText('Waking up')).toBeOnTheScreen();
  });

  test('drops the season’s feeding tip while feeding is suspended', async () => {
    await openScreen('PondOverview', {
      waterTest: [
        buildWaterTest(pond, { tempC: 12, nitriteMgL: 1 }),
        earlierTest,
      ],
    });

    expect(screen.queryByText(/Start with a little wheatgerm/)).toBeNull();
  });
});

test('the shared summary has the pond, stock, tests, treatments and feeding', async () => {
  const { services } = await openScreen('PondSummary', {
    koi: [buildKoi({ pondId: pond.id })],
    waterTest: [buildWaterTest(pond, { nitriteMgL: 0.8 })],
    pondEvent: [buildEvent({ type: 'treatment', text: 'For flukes' })],
  });

  await pressButton('Share summary');

  const [[text]] = services.shareText.mock.calls;
  expect(text).toMatch(
    /Garden[^]*12,000\sL[^]*Hana: Kohaku[^]*Nitrite\s0.8[^]*For flukes[^]*Do not feed/
  );
});

test('a koi shows the treatments from its time in the pond', async () => {
  const koi = buildKoi({
    pondId: pond.id,
    acquiredOn: getInstantDaysAgo(10).slice(0, 10),
  });
  const pondEvent = [
    buildEvent({ type: 'treatment', text: 'While it was here' }),
    buildEvent({
      type: 'treatment',
      text: 'Before it came',
      at: getInstantDaysAgo(20),
    }),
  ];

  await openScreen(
    'KoiHistory',
    { koi: [koi], pondEvent },
    { params: { koiId: koi.id } }
  );

  expect(screen.getByText('While it was here')).toBeOnTheScreen();
  expect(screen.queryByText('Before it came')).toBeNull();
});

test('the summary shows the koi beyond the tenth on request', async () => {
  const koi = Array.from({ length: 12 }, () => buildKoi({ pondId: pond.id }));
  await openScreen('PondSummary', { koi });
  expect(screen.getAllByText('Hana')).toHaveLength(10);

  await pressButton('Show all 12');

  expect(screen.getAllByText('Hana')).toHaveLength(12);
});
