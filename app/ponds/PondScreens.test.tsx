import { screen } from '@testing-library/react-native';
import {
  buildKoi,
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

function renderOverview(records = {}, options = {}) {
  return renderApp({
    route: 'PondOverview',
    params: { pondId: pond.id },
    records: { pond: [pond], ...records },
    ...options,
  });
}

describe('a list of six ponds', () => {
  const ponds = ['Garden', 'Tosai', 'Nisai', 'Sansai', 'Mud', 'Kärr'].map(
    (name) => buildPond({ name })
  );

  test('is searched by name', async () => {
    await renderApp({ records: { pond: ponds } });

    await typeInto('Search', 'karr');

    expect(screen.getAllByRole('button', { name: /^Log test/ })).toEqual([
      screen.getByRole('button', { name: 'Log test: Kärr' }),
    ]);
  });

  test('says when no pond matches', async () => {
    await renderApp({ records: { pond: ponds } });

    await typeInto('Search', 'lake');

    expect(screen.getByText('Nothing matches your search.')).toBeOnTheScreen();
  });

  test('leads from the count of due reminders to their list', async () => {
    const reminder = buildRecord('reminder', {
      pondId: ponds[0].id,
      type: 'waterChange',
      title: 'Change water',
      dueAt: getInstantDaysAgo(1),
    });
    await renderApp({ records: { pond: ponds, reminder: [reminder] } });

    await pressButton(/1 to do/);

    expect(getCurrentRoute().name).toBe('Reminders');
  });
});

describe('the list', () => {
  test('leads a guest who adds a pond to Sign-in', async () => {
    await renderApp({ profile: null });

    await pressButton('Add pond');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('opens the Upgrade sheet at the free limit', async () => {
    await renderApp({ records: { pond: [pond] } });

    await pressButton('Add pond');

    expect(screen.getByText('Room for every pond')).toBeOnTheScreen();
  });

  test('does not count an archived pond toward the limit', async () => {
    await renderApp({
      records: { pond: [buildPond({ archivedAt: getInstantDaysAgo(1) })] },
    });

    await pressButton('Add pond');

    expect(getCurrentRoute().name).toBe('PondForm');
  });

  test('keeps the second pond read-only after a downgrade', async () => {
    await renderApp({
      records: { pond: [pond, buildPond({ name: 'Second' })] },
    });

    await pressButton('Log test: Second');

    expect(screen.getByText('Edit it all again')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test.each(['99', '500001', '12,5'])(
    'refuses the volume %s and keeps it',
    async (text) => {
      await renderApp({ route: 'PondForm' });
      await typeInto('Name', 'Garden');
      await typeInto('Volume', text);

      await pressButton('Save pond');

      expect(
        screen.getByText(/^Enter a (value from|whole number)/)
      ).toBeOnTheScreen();
      expect(screen.getByLabelText('Volume')).toHaveDisplayValue(text);
      expect(listRecords('pond')).toEqual([]);
    }
  );

  test('stores gallons as litres', async () => {
    await renderApp({
      route: 'PondForm',
      profile: { volumeUnit: 'usGallon' },
      isOffline: true,
    });
    await typeInto('Name', 'Garden');
    await typeInto('Volume', '1,000');

    await pressButton('Save pond');

    expect(listRecords('pond')).toMatchObject([{ volumeL: 3785 }]);
  });

  test('does not round an untouched volume through gallons', async () => {
    await renderApp({
      route: 'PondForm',
      params: { pondId: pond.id },
      profile: { volumeUnit: 'imperialGallon' },
      records: { pond: [pond] },
    });
    await typeInto('Name', 'Courtyard');

    await pressButton('Save pond');

    expect(listRecords('pond')).toMatchObject([
      { name: 'Courtyard', volumeL: 12000 },
    ]);
  });

  test('asks before discarding changes', async () => {
    await renderApp({ route: 'PondForm' });
    await typeInto('Name', 'Garden');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('offers the settings when location is denied', async () => {
    const { services } = await renderApp({
      route: 'PondForm',
      services: { getPosition: async () => ({ status: 'denied' }) },
    });

    await pressButton('Use my location');
    await pressButton('Open settings');

    expect(services.openSettings).toHaveBeenCalled();
  });
});

describe('the overview', () => {
  test('stays red after a temperature-only test', async () => {
    const redTest = buildWaterTest(pond, {
      nitriteMgL: 0.8,
      takenAt: getInstantDaysAgo(2),
    });

    await renderOverview({
      waterTest: [redTest, buildWaterTest(pond, { tempC: 18 })],
    });

    expect(screen.getByText('Act now: Nitrite is too high')).toBeOnTheScreen();
  });

  test('asks for a test after 14 days', async () => {
    await renderOverview({
      waterTest: [
        buildWaterTest(pond, { pH: 7.5, takenAt: getInstantDaysAgo(15) }),
      ],
    });

    expect(screen.getByText('Time for a test')).toBeOnTheScreen();
  });

  test('says how many tests a deletion removes', async () => {
    await renderOverview({
      waterTest: [
        buildWaterTest(pond, { pH: 7 }),
        buildWaterTest(pond, { pH: 8 }),
      ],
    });

    await pressButton('Delete pond');

    expect(screen.getByText(/Its 2 water tests/)).toBeOnTheScreen();
  });

  test('keeps the koi of a deleted pond', async () => {
    await renderOverview(
      { koi: [buildKoi({ pondId: pond.id })] },
      { isOffline: true }
    );

    await pressButton('Delete pond');
    await pressButton('Delete pond');

    expect(listRecords('koi')).toMatchObject([{ pondId: null }]);
  });

  test('keeps the tests of an archived pond', async () => {
    await renderOverview({ waterTest: [buildWaterTest(pond, { pH: 7 })] });

    await pressButton('Archive pond');
    await pressButton('Archive pond');

    expect(screen.getByText('Archived')).toBeOnTheScreen();
    expect(listRecords('waterTest')).toHaveLength(1);
  });

  test('explains a pond that no longer exists', async () => {
    await renderOverview({ pond: [] });

    expect(screen.getByText('No longer here')).toBeOnTheScreen();
  });
});
