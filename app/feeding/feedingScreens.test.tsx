import { screen } from '@testing-library/react-native';
import {
  buildDevice,
  buildEquipment,
  renderWithEquipment,
} from '@/testing/equipment';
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

describe('the feeding calculator', () => {
  const openCalculator = (profile = null) =>
    renderApp({ route: 'FeedingCalculator', profile });

  test('gives a guest the daily amount', async () => {
    await openCalculator();

    await typeInto('Water temperature', '15');
    await typeInto('Total fish weight', '5.000');

    expect(screen.getByText('50 g')).toBeOnTheScreen();
    expect(screen.getByText('2 feeds')).toBeOnTheScreen();
  });

  test('estimates the weight from count and length', async () => {
    await openCalculator();

    await typeInto('Water temperature', '20');
    await pressButton('Count and length', 'radio');
    await typeInto('Number of koi', '10');
    await typeInto('Average length', '40');

    expect(screen.getByText('192 g')).toBeOnTheScreen();
  });

  test('works in the keeper’s units', async () => {
    await openCalculator({
      temperatureUnit: 'fahrenheit',
      weightUnit: 'pound',
    });

    await typeInto('Water temperature', '59');
    await typeInto('Total fish weight', '25');

    expect(screen.getByText('4 oz')).toBeOnTheScreen();
  });

  test.each([
    ['6', /Do not feed below 8/],
    ['10', /Better: Wheatgerm/],
    ['60', /Enter a value from/],
  ])('at %s °C says %s', async (temperature, expected) => {
    await openCalculator();

    await typeInto('Total fish weight', '5000');
    await typeInto('Water temperature', temperature);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the feeding plan', () => {
  const pond = buildPond();
  const hana = buildKoi({ pondId: pond.id });
  const stockedRecords = {
    waterTest: [buildWaterTest(pond, { tempC: 20 })],
    koi: [hana, buildKoi({ pondId: pond.id, name: 'Yuki' })],
    measurement: [
      buildRecord('measurement', {
        koiId: hana.id,
        date: '2026-01-01',
        lengthCm: 60,
        weightG: 3000,
      }),
    ],
  };

  function openPlan(records = {}) {
    return renderApp({
      route: 'FeedingPlan',
      params: { pondId: pond.id },
      records: { pond: [pond], ...records },
    });
  }

  test('names the koi that are not measured', async () => {
    await openPlan(stockedRecords);

    expect(
      screen.getByText('Not counted until measured: Yuki')
    ).toBeOnTheScreen();
  });

  test('saves the lowered amount for the measured koi', async () => {
    await openPlan(stockedRecords);

    await typeInto('Share of the maximum', '50');
    await pressButton('Save plan');

    expect(listRecords('feedingPlan')).toMatchObject([
      {
        gramsPerDay: 30,
        feedsPerDay: 3,
        foodType: 'growth',
        totalWeightG: null,
      },
    ]);
    expect(listRecords('pond')).toMatchObject([{ feedingPct: 50 }]);
  });

  test('takes typed values in a pond without koi or tests', async () => {
    await openPlan();

    await typeInto('Water temperature', '15');
    await typeInto('Total fish weight', '5000');
    await pressButton('Save plan');

    expect(listRecords('feedingPlan')).toMatchObject([
      { gramsPerDay: 50, totalWeightG: 5000 },
    ]);
  });

  test('marks the missing fields instead of saving', async () => {
    await openPlan();

    await pressButton('Save plan');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });

  test('shows no amount while nitrite is red', async () => {
    await openPlan({
      ...stockedRecords,
      waterTest: [buildWaterTest(pond, { tempC: 20, nitriteMgL: 0.8 })],
    });

    expect(
      screen.getByText('Do not feed until you have retested')
    ).toBeOnTheScreen();
    expect(screen.queryByText('60 g')).toBeNull();
  });

  test('uses a controller’s live temperature', async () => {
    await renderWithEquipment(buildEquipment([buildDevice('pump')]), {
      route: 'FeedingPlan',
    });

    expect(await screen.findByText('Live temperature')).toBeOnTheScreen();
  });

  test('warns of an old temperature', async () => {
    await openPlan({
      waterTest: [
        buildWaterTest(pond, { tempC: 20, takenAt: getInstantDaysAgo(30) }),
      ],
    });

    expect(screen.getByText(/This temperature is old/)).toBeOnTheScreen();
  });
});
