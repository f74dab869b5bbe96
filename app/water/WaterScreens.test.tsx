import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  buildPond,
  buildWaterTest,
  getInstantDaysAgo,
} from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pickDate,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const pond = buildPond();

function renderScreen(route, { tests = [], params = {}, ...options } = {}) {
  return renderApp({
    route,
    params: { pondId: pond.id, ...params },
    records: { pond: [pond], waterTest: tests },
    isOffline: true,
    ...options,
  });
}

async function pickTime(date) {
  await pressButton(/^Time of test/);
  await pickDate(date);
}

describe('the form', () => {
  test.each([
    ['pH', '6.2', 'Too low'],
    ['Nitrite', '0,3', 'High'],
    ['KH', '5', 'Good'],
  ])('shows %s %s as "%s" while typing', async (label, text, word) => {
    await renderScreen('WaterTestForm');

    await typeInto(label, text);

    expect(screen.getByText(word)).toBeOnTheScreen();
  });

  test('saves 0,8 as 0.8, and blanks as null', async () => {
    await renderScreen('WaterTestForm');
    await typeInto('Nitrite', '0,8');

    await pressButton('Save test');

    expect(listRecords('waterTest')).toMatchObject([
      { nitriteMgL: 0.8, pH: null },
    ]);
  });

  test('offline, opens the findings of the saved test with a pending mark', async () => {
    await renderScreen('WaterTestForm');
    await typeInto('Nitrite', '0.8');

    await pressButton('Save test');

    expect(screen.getByText('Nitrite is too high')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test.each([
    ['15', /Enter a value from 0.0 to 14.0/],
    ['7..2', /Enter a number/],
    ['', /Enter at least one value/],
  ])('refuses pH %j beside its field', async (text, message) => {
    await renderScreen('WaterTestForm');
    await typeInto('pH', text);

    await pressButton('Save test');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listRecords('waterTest')).toEqual([]);
  });

  test('clears the error of an empty test once any value is typed', async () => {
    await renderScreen('WaterTestForm');
    await pressButton('Save test');

    await typeInto('pH', '7.5');

    expect(screen.queryByText(/Enter at least one value/)).toBeNull();
  });

  test('offers to read a very high KH as ppm', async () => {
    await renderScreen('WaterTestForm');
    await typeInto('KH', '107');

    await pressButton(/^Yes, use 6/);

    expect(screen.getByLabelText('KH')).toHaveDisplayValue('6');
  });

  test('hints at the previous value', async () => {
    await renderScreen('WaterTestForm', {
      tests: [buildWaterTest(pond, { pH: 7.4 })],
    });

    expect(await screen.findByText('Last 7.4')).toBeOnTheScreen();
  });

  test('backdates a test', async () => {
    const takenAt = getInstantDaysAgo(3);
    await renderScreen('WaterTestForm');
    await typeInto('pH', '7');
    await pickTime(new Date(takenAt));

    await pressButton('Save test');

    expect(listRecords('waterTest')).toMatchObject([{ takenAt }]);
  });

  test('refuses a future time', async () => {
    await renderScreen('WaterTestForm');
    await typeInto('pH', '7');
    await pickTime(new Date(getInstantDaysAgo(-1)));

    await pressButton('Save test');

    expect(screen.getByText('This cannot be in the future.')).toBeOnTheScreen();
  });

  test('keeps a half-typed test across a restart', async () => {
    const { restartApp } = await renderScreen('WaterTestForm');
    await typeInto('pH', '7,');

    await restartApp();

    expect(await screen.findByLabelText('pH')).toHaveDisplayValue('7,');
  });

  test('starts empty after a saved test', async () => {
    const { restartApp } = await renderScreen('WaterTestForm');
    await typeInto('pH', '7');
    await pressButton('Save test');

    await restartApp();

    expect(await screen.findByLabelText('pH')).toHaveDisplayValue('');
  });

  test('stays open when the phone cannot store the test', async () => {
    await renderScreen('WaterTestForm');
    await typeInto('pH', '7');
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save test');

    expect(
      screen.getByText('Something went wrong. Try again.')
    ).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('WaterTestForm');
  });

  test('offers the settings when the camera is denied', async () => {
    await renderScreen('WaterTestForm', {
      services: {
        photoPicker: { takePhoto: async () => ({ status: 'denied' }) },
      },
    });

    await pressButton('Add strip photo');
    await pressButton('Take a photo');

    expect(
      screen.getByRole('button', { name: 'Open settings' })
    ).toBeOnTheScreen();
  });

  test('an edit does not round other values through their units', async () => {
    const stored = buildWaterTest(pond, { tempC: 18.33, pH: 7 });
    await renderScreen('WaterTestForm', {
      tests: [stored],
      params: { testId: stored.id },
      profile: { temperatureUnit: 'fahrenheit' },
    });
    await typeInto('pH', '7.2');

    await pressButton('Save test');

    expect(listRecords('waterTest')).toMatchObject([{ tempC: 18.33, pH: 7.2 }]);
  });
});

describe('the detail', () => {
  const stored = buildWaterTest(pond, { ammoniaMgL: 1, pH: 8, tempC: 20 });
  const renderDetail = () =>
    renderScreen('WaterTestDetail', {
      tests: [stored],
      params: { testId: stored.id },
    });

  test('shows free ammonia', async () => {
    await renderDetail();

    expect(screen.getByText('0.038 mg/L')).toBeOnTheScreen();
  });

  test('deletes the test after confirmation', async () => {
    await renderDetail();

    await pressButton('Delete test');
    await pressButton('Delete');

    expect(listRecords('waterTest')).toEqual([]);
  });
});

test('the history opens a test', async () => {
  await renderScreen('WaterTestHistory', {
    tests: [buildWaterTest(pond, { pH: 7 })],
  });

  await pressButton(/pH\s7.0/);

  expect(getCurrentRoute().name).toBe('WaterTestDetail');
});

test('the charts leave out tests before the chosen period', async () => {
  await renderScreen('WaterCharts', {
    tests: [buildWaterTest(pond, { pH: 7, takenAt: getInstantDaysAgo(40) })],
  });
  expect(screen.getByLabelText('Chart of pH with 1 reading')).toBeOnTheScreen();

  await pressButton('30 days', 'radio');

  expect(screen.getByText('No tests in this period')).toBeOnTheScreen();
});
