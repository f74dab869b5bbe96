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
  typeInto,
} from '@/testing/renderApp';

const pond = buildPond();
const LOW_KH = { khDh: 2, ammoniaMgL: 0, tempC: 20, pH: 7.2 };

function openAsGuest(calculator) {
  return renderApp({
    route: 'Calculator',
    params: { calculator },
    profile: null,
  });
}

function openForPond(calculator, values = LOW_KH, records = {}) {
  return renderApp({
    route: 'Calculator',
    params: { calculator, pondId: pond.id },
    records: {
      pond: [pond],
      waterTest: [buildWaterTest(pond, values)],
      ...records,
    },
  });
}

test('the list opens a calculator with the keeper’s pond', async () => {
  await renderApp({ route: 'Calculators', records: { pond: [pond] } });

  await pressButton(/^Salt/);

  expect(getCurrentRoute().params).toEqual({
    calculator: 'salt',
    pondId: pond.id,
  });
});

describe('baking soda', () => {
  test('is prefilled from the pond', async () => {
    await openForPond('bakingSoda');

    expect(screen.getByText('360 g')).toBeOnTheScreen();
    expect(screen.getByText('a day for 3 days')).toBeOnTheScreen();
  });

  test('logs one day’s dose to the journal', async () => {
    await openForPond('bakingSoda');

    await pressButton('Log today’s dose');

    expect(listRecords('pondEvent')).toMatchObject([
      { type: 'bakingSoda', amount: 360 },
    ]);
  });

  test('gives no dose to a pond with ammonia', async () => {
    await openForPond('bakingSoda', { ...LOW_KH, ammoniaMgL: 2 });

    expect(screen.getByText('Change water first')).toBeOnTheScreen();
    expect(screen.queryByText('360 g')).toBeNull();
  });

  test('asks for ammonia when the pond’s value is a week old', async () => {
    await openForPond('bakingSoda', {
      ...LOW_KH,
      takenAt: getInstantDaysAgo(7),
    });

    expect(screen.getByLabelText('Total ammonia')).toHaveDisplayValue('');
  });

  test('asks for KH again after a logged dose', async () => {
    const dose = buildRecord('pondEvent', {
      pondId: pond.id,
      type: 'bakingSoda',
      at: getInstantDaysAgo(0.5),
    });
    await openForPond('bakingSoda', LOW_KH, { pondEvent: [dose] });

    expect(screen.getByLabelText('KH now')).toHaveDisplayValue('');
  });
});

describe('salt', () => {
  test('gives no dose until the current level is entered', async () => {
    await openForPond('salt');

    expect(
      screen.getByText('Fill in every field to see the result.')
    ).toBeOnTheScreen();
  });

  test.each([
    ['0,3', 'a day for 2 days'],
    ['0.4', /salt harms plants/],
    ['0.7', 'Too much salt for a pond'],
  ])(
    'for a guest, from 0.1 to %s percent shows %s',
    async (target, expected) => {
      await openAsGuest('salt');

      await typeInto('Pond volume', '12000');
      await typeInto('Salt level now', '0,1');
      await typeInto('Target level', target);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    }
  );

  test('warns of a dose within the last day', async () => {
    const dose = buildRecord('pondEvent', {
      pondId: pond.id,
      type: 'salt',
      at: getInstantDaysAgo(0.1),
    });
    await openForPond('salt', LOW_KH, { pondEvent: [dose] });

    await typeInto('Salt level now', '0');

    expect(screen.getByText(/leave a day between doses/)).toBeOnTheScreen();
  });
});

describe('a water change', () => {
  test('of 20 % leaves 0.24 % of 0.3 % salt', async () => {
    await openForPond('waterChange');

    await pressButton('Salt', 'checkbox');
    await typeInto('In the pond', '0.3');

    expect(screen.getByText('0.24 %')).toBeOnTheScreen();
  });

  test('warns when a large one would lift the pH into ammonia', async () => {
    await openForPond('waterChange', { ...LOW_KH, pH: 6.6, ammoniaMgL: 2 });

    await typeInto('Share to change', '30');

    expect(screen.getByText(/change at most 10 % at a time/)).toBeOnTheScreen();
  });
});

test('free ammonia is rated', async () => {
  await openForPond('freeAmmonia', { ammoniaMgL: 1, pH: 8.4, tempC: 28 });

  expect(screen.getByText(/^High risk/)).toBeOnTheScreen();
});

test('ammonia that only a low pH keeps harmless is not called safe', async () => {
  await openForPond('freeAmmonia', { ammoniaMgL: 2, pH: 6.2, tempC: 20 });

  expect(screen.getByText(/turns toxic if the pH rises/)).toBeOnTheScreen();
});

test('a calculated volume can be saved to the pond', async () => {
  await openForPond('volume');

  await pressButton('Round', 'checkbox');
  await typeInto('Diameter', '3');
  await typeInto('Average water depth', '1,5');
  await pressButton('Use for Garden');

  expect(listRecords('pond')).toMatchObject([{ volumeL: 10603 }]);
});

test('a volume out of range is refused beside its field', async () => {
  await openAsGuest('salt');

  await typeInto('Pond volume', '12');

  expect(screen.getByText(/Enter a value from 100 L/)).toBeOnTheScreen();
});
