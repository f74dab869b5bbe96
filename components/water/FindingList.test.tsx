import { screen } from '@testing-library/react-native';
import {
  buildPond,
  buildRecord,
  buildWaterTest,
  getInstantDaysAgo,
} from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
} from '@/testing/renderApp';

const pond = buildPond();
const GOOD = { tempC: 18, pH: 7.6, ammoniaMgL: 0, nitriteMgL: 0, khDh: 6 };

function openTest(
  values,
  { otherTests = [], pondEvent = [], profile = {} } = {}
) {
  const test = buildWaterTest(pond, values);
  return renderApp({
    route: 'WaterTestDetail',
    params: { testId: test.id },
    records: { pond: [pond], waterTest: [test, ...otherTests], pondEvent },
    profile,
    isOffline: true,
  });
}

test.each([
  [GOOD, 'All good'],
  [{ tempC: 18 }, 'Good so far'],
  [
    { ...GOOD, nitriteMgL: 0.8 },
    /Change 3,600 L \(30 %\), with dechlorinated water/,
  ],
  [{ ...GOOD, khDh: 2 }, /Add 360 g of dissolved baking soda a day for 3 days/],
  [{ ...GOOD, khDh: 1, pH: 6.2, ammoniaMgL: 2 }, /Do not add baking soda/],
  [{ ...GOOD, khDh: 2, takenAt: getInstantDaysAgo(20) }, /This test is old/],
  [
    { ...GOOD, khDh: 2, takenAt: getInstantDaysAgo(5) },
    /Measure ammonia before you add baking soda/,
  ],
  [{ ...GOOD, takenAt: getInstantDaysAgo(20) }, /were in range at the time/],
])('the test %j says %s', async (values, expected) => {
  await openTest(values);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('amounts are in the keeper’s units', async () => {
  await openTest(
    { ...GOOD, nitriteMgL: 0.8 },
    { profile: { volumeUnit: 'usGallon' } }
  );

  expect(screen.getByText(/Change 951 US gal/)).toBeOnTheScreen();
});

test('the steps of a superseded test are marked', async () => {
  await openTest(
    { ...GOOD, khDh: 2 },
    {
      otherTests: [
        buildWaterTest(pond, { ...GOOD, takenAt: getInstantDaysAgo(0) }),
      ],
    }
  );

  expect(screen.getByText(/There is a newer test/)).toBeOnTheScreen();
});

test('a dose that is already logged is not advised again', async () => {
  const dose = buildRecord('pondEvent', {
    pondId: pond.id,
    type: 'bakingSoda',
    at: getInstantDaysAgo(0.5),
  });

  await openTest({ ...GOOD, khDh: 2 }, { pondEvent: [dose] });

  expect(screen.getByText(/Measure KH and ammonia now/)).toBeOnTheScreen();
});

test('a step opens its calculator for the pond', async () => {
  await openTest({ ...GOOD, khDh: 2 });

  await pressButton('Baking soda calculator');

  expect(getCurrentRoute().params).toEqual({
    calculator: 'bakingSoda',
    pondId: pond.id,
  });
});

test('a red result offers a retest reminder', async () => {
  await openTest({ ...GOOD, nitriteMgL: 0.8 });

  await pressButton('Remind me to retest tomorrow');

  expect(listRecords('reminder')).toMatchObject([
    { type: 'waterTest', intervalDays: null },
  ]);
});
