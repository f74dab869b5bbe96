import { act, screen, waitFor } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { buildEquipment, buildReading } from '@/testing/equipment';
import { createFakeNotifications } from '@/testing/fakeNotifications';
import {
  buildPond,
  buildRecord,
  buildWaterTest,
  getInstantDaysAgo,
} from '@/testing/records';
import {
  flushUpdates,
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const pond = buildPond();

function buildReminder(fields = {}) {
  return buildRecord('reminder', {
    pondId: pond.id,
    type: 'waterChange',
    title: 'Change water',
    dueAt: getInstantDaysAgo(1),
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

function getDaysUntilDue() {
  return differenceInCalendarDays(listRecords('reminder')[0].dueAt, new Date());
}

describe('Today', () => {
  test('lists what is due and not what comes later', async () => {
    await openScreen('Ponds', {
      reminder: [
        buildReminder(),
        buildReminder({ title: 'Later', dueAt: getInstantDaysAgo(-3) }),
      ],
    });

    expect(screen.getByText('Change water')).toBeOnTheScreen();
    expect(screen.queryByText('Later')).toBeNull();
  });

  test('logs a ticked job and moves its reminder on', async () => {
    await openScreen('Ponds', {
      reminder: [buildReminder({ intervalDays: 14 })],
    });

    await pressButton('Mark “Change water” as done');

    expect(listRecords('pondEvent')).toMatchObject([{ type: 'waterChange' }]);
    expect(getDaysUntilDue()).toBe(14);
  });

  test('asks for the temperature before a feed if it is old', async () => {
    await openScreen('Ponds', {
      reminder: [buildReminder({ type: 'feeding', title: 'Feed' })],
      waterTest: [
        buildWaterTest(pond, { tempC: 22, takenAt: getInstantDaysAgo(60) }),
      ],
    });

    expect(screen.getByText(/Measure the temperature/)).toBeOnTheScreen();
  });

  test('offers no feed while nitrite is red', async () => {
    await openScreen('Ponds', {
      reminder: [buildReminder({ type: 'feeding', title: 'Feed' })],
      waterTest: [buildWaterTest(pond, { nitriteMgL: 1 })],
    });

    expect(
      screen.queryByRole('button', { name: 'Mark “Feed” as done' })
    ).toBeNull();
  });
});

test('a journal entry completes its reminder', async () => {
  await openScreen('JournalEntryForm', { reminder: [buildReminder()] });

  await pressButton('Save entry');

  expect(listRecords('reminder')).toEqual([]);
});

test.each([
  [/^pH/, 0],
  [/^Temperature/, 1],
])(
  'a test of %s alone leaves %d test reminders',
  async (field, reminderCount) => {
    await openScreen('WaterTestForm', {
      reminder: [buildReminder({ type: 'waterTest' })],
    });

    await typeInto(field, '7.5');
    await pressButton('Save test');

    expect(listRecords('reminder')).toHaveLength(reminderCount);
  }
);

describe('the reminder form', () => {
  test('saves a suggested preset offline', async () => {
    await openScreen('Reminders', {}, { isOffline: true });

    await pressButton(/^Clean the filter/);
    await pressButton('Save reminder');

    expect(listRecords('reminder')).toMatchObject([
      { type: 'filterCleaning', title: 'Clean the filter', intervalDays: 14 },
    ]);
  });

  test('keeps a typed title when the preset changes', async () => {
    await openScreen('ReminderForm');

    await typeInto('Title', 'Second dose');
    await pressButton(/^Remind me to/);
    await pressButton('Repeat the treatment', 'radio');
    await pressButton('Save reminder');

    expect(listRecords('reminder')).toMatchObject([
      { type: 'treatment', title: 'Second dose', intervalDays: null },
    ]);
  });

  test('makes a repeating reminder a one-off', async () => {
    await openScreen('Reminders', {
      reminder: [buildReminder({ title: 'Weekly change', intervalDays: 7 })],
    });

    await pressButton(/^Weekly change/);
    await pressButton('Once', 'radio');
    await pressButton('Save reminder');

    expect(listRecords('reminder')).toMatchObject([{ intervalDays: null }]);
  });

  test('refuses an interval of zero days', async () => {
    await openScreen('ReminderForm');

    await typeInto('Days in between', '0');
    await pressButton('Save reminder');

    expect(screen.getByText('Enter a value from 1 to 730.')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const tomorrow = getInstantDaysAgo(-1);

  test('are scheduled once the first reminder gets permission', async () => {
    const notifications = createFakeNotifications('undetermined');
    await openScreen('ReminderForm', {}, { services: { notifications } });

    await pressButton('Save reminder');

    await waitFor(() =>
      expect(notifications.scheduled[0]).toMatchObject({
        title: 'Test the water',
        body: 'Garden',
      })
    );
  });

  test('leave out feeding while it is suspended', async () => {
    const { services } = await openScreen('Reminders', {
      reminder: [
        buildReminder({ dueAt: tomorrow }),
        buildReminder({ type: 'feeding', title: 'Feed', dueAt: tomorrow }),
      ],
      waterTest: [buildWaterTest(pond, { nitriteMgL: 1 })],
    });

    await waitFor(() =>
      expect(services.notifications.scheduled).toMatchObject([
        { title: 'Change water' },
      ])
    );
  });

  test('leave out feeding while the probe reads cold water', async () => {
    const equipment = buildEquipment([], {
      pondId: pond.id,
      gateway: { reading: buildReading({ tempC: 5 }) },
    });

    const { services } = await openScreen(
      'Reminders',
      {
        reminder: [
          buildReminder({ dueAt: tomorrow }),
          buildReminder({ type: 'feeding', title: 'Feed', dueAt: tomorrow }),
        ],
        waterTest: [buildWaterTest(pond, { tempC: 20 })],
      },
      { api: { 'GET /equipment': { ponds: [equipment] } } }
    );

    await waitFor(() =>
      expect(services.notifications.scheduled).toMatchObject([
        { title: 'Change water' },
      ])
    );
  });

  test('open the pond’s reminders on a tap', async () => {
    const { services } = await openScreen('Ponds', {
      reminder: [buildReminder({ dueAt: tomorrow })],
    });
    await waitFor(() =>
      expect(services.notifications.scheduled).toHaveLength(1)
    );

    act(() =>
      services.notifications.tap(services.notifications.scheduled[0].link)
    );
    await flushUpdates();

    expect(getCurrentRoute()).toMatchObject({
      name: 'Reminders',
      params: { pondId: pond.id },
    });
  });

  test('that are denied lead to the phone’s settings', async () => {
    const notifications = createFakeNotifications('denied');
    const { services } = await openScreen(
      'Reminders',
      { reminder: [buildReminder()] },
      { services: { notifications } }
    );

    await pressButton('Open settings');

    expect(services.openSettings).toHaveBeenCalled();
  });
});
