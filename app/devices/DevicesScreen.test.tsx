import { screen } from '@testing-library/react-native';
import {
  buildDevice,
  buildEquipment,
  buildReading,
  changeSocket,
  POND,
  receiveEvent,
  renderWithEquipment,
} from '@/testing/equipment';
import { respondWithError } from '@/testing/fakeApi';
import { pressButton, typeInto } from '@/testing/renderApp';

const LIGHT_OFF = buildDevice('light', { mode: 'off', isOn: false });
const OFFLINE_TOAST = 'The device is offline. Nothing was switched.';

test('a pond without equipment offers pairing', async () => {
  await renderWithEquipment(null);

  expect(
    await screen.findByRole('button', { name: 'Pair a controller' })
  ).toBeVisible();
});

test('a failed request offers Retry', async () => {
  await renderWithEquipment(null, {
    api: { 'GET /equipment': respondWithError(503, 'serviceUnavailable') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

test.each([
  [buildDevice('pump'), 'On · 85 W'],
  [buildDevice('pump', { hasPowerFault: true }), 'On, but draws no power'],
  [
    buildDevice('uv', { isOn: false, reason: 'pumpOff' }),
    'Off: the pump is not running',
  ],
  [
    buildDevice('heater', {
      mode: 'auto',
      isOn: false,
      reason: 'price',
      reasonPriceLimit: 0.3,
    }),
    'Off: price above €0.30',
  ],
  [
    buildDevice('feeder', {
      mode: 'auto',
      isOn: false,
      reason: 'feedingSuspended',
    }),
    'Paused: retest the water',
  ],
  [
    buildDevice('topup', {
      mode: 'auto',
      isOn: false,
      reason: 'topupDailyLimit',
    }),
    'Off: daily limit reached',
  ],
])('tile %# shows its reason', async (device, expected) => {
  await renderWithEquipment(buildEquipment([device]));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a reading event updates the live temperature', async () => {
  await renderWithEquipment(buildEquipment([LIGHT_OFF]));

  await receiveEvent('readingReceived', {
    pondId: POND.id,
    gatewayId: 'controller',
    reading: buildReading({ tempC: 21.5 }),
  });

  expect(await screen.findByText('21.5 °C')).toBeVisible();
});

test('a switch moves only when the device confirms', async () => {
  const requested = buildEquipment([buildDevice('light', { isOn: false })]);
  await renderWithEquipment(buildEquipment([LIGHT_OFF]), {
    api: { 'PUT /devices/light/mode': requested },
  });
  await pressButton('Lights', 'switch');
  expect(screen.getByRole('switch', { name: 'Lights' })).not.toBeChecked();

  await receiveEvent('equipmentChanged', {
    equipment: buildEquipment([buildDevice('light')]),
  });

  expect(
    await screen.findByRole('switch', { name: 'Lights', checked: true })
  ).toBeVisible();
});

test('an older snapshot does not replace a newer one', async () => {
  await renderWithEquipment(buildEquipment([buildDevice('light')]));

  await receiveEvent('equipmentChanged', {
    equipment: buildEquipment([LIGHT_OFF], { asOf: '2020-01-01T00:00:00Z' }),
  });

  expect(await screen.findByRole('switch', { name: 'Lights' })).toBeChecked();
});

test('switching the pump off asks first and is a timed pause', async () => {
  const equipment = buildEquipment([buildDevice('pump')]);
  const { listBodies } = await renderWithEquipment(equipment, {
    api: { 'PUT /devices/pump/mode': equipment },
  });
  await pressButton('Pump', 'switch');
  expect(listBodies('PUT /devices/pump/mode')).toEqual([]);

  await pressButton('Pause for 30 minutes');

  expect(listBodies('PUT /devices/pump/mode')).toEqual([
    { mode: 'off', pauseMinutes: 30 },
  ]);
});

test('a command to an offline device is refused with a toast', async () => {
  await renderWithEquipment(
    buildEquipment([LIGHT_OFF], { gateway: { isOnline: false } })
  );

  await pressButton('Lights', 'switch');

  expect(await screen.findByText(OFFLINE_TOAST)).toBeOnTheScreen();
});

test('with the socket down a tile shows offline', async () => {
  await renderWithEquipment(buildEquipment([buildDevice('pump')]));

  await changeSocket(false);

  expect(
    await screen.findByRole('button', { name: 'Pump, Offline' })
  ).toBeVisible();
});

test('with the socket down a running pump is not shown as off', async () => {
  await renderWithEquipment(buildEquipment([buildDevice('pump')]));

  await changeSocket(false);

  expect(await screen.findByRole('switch', { name: 'Pump' })).toBeChecked();
});

test('an offline controller shows no stale sensor fault', async () => {
  const reading = buildReading({ levelPct: null, hasLevelFault: true });
  await renderWithEquipment(
    buildEquipment([LIGHT_OFF], { gateway: { isOnline: false, reading } })
  );

  await screen.findByText('Controller is offline');

  expect(screen.queryByText('Sensor fault')).toBeNull();
});

test('with the socket down no command is sent', async () => {
  const { listBodies } = await renderWithEquipment(buildEquipment([LIGHT_OFF]));
  await changeSocket(false);

  await pressButton('Lights', 'switch');

  expect(
    await screen.findByText(/^Needs connection. Try again/)
  ).toBeOnTheScreen();
  expect(listBodies('PUT /devices/light/mode')).toEqual([]);
});

test('the state reloads on reconnect', async () => {
  let device = LIGHT_OFF;
  await renderWithEquipment(null, {
    api: { 'GET /equipment': () => ({ ponds: [buildEquipment([device])] }) },
  });
  await changeSocket(false);
  device = buildDevice('light');

  await changeSocket(true);

  expect(
    await screen.findByRole('switch', { name: 'Lights', checked: true })
  ).toBeVisible();
});

test('stopped checks are announced', async () => {
  await renderWithEquipment(
    buildEquipment([LIGHT_OFF], { areChecksRunning: false })
  );

  expect(await screen.findByText('Monitoring has stopped')).toBeVisible();
});

test('the heater target moves by one degree Fahrenheit', async () => {
  const equipment = buildEquipment([
    buildDevice('heater', { targetTempC: 15 }),
  ]);
  const { listBodies } = await renderWithEquipment(equipment, {
    route: 'Device',
    params: { deviceId: 'heater' },
    profile: { temperatureUnit: 'fahrenheit' },
    api: { 'PATCH /devices/heater': equipment },
  });

  await pressButton('Increase: Target temperature');

  // 59 °F becomes 60 °F.
  expect(listBodies('PATCH /devices/heater')).toEqual([
    { targetTempC: 15.5556 },
  ]);
});

test('a refused feed says why', async () => {
  await renderWithEquipment(
    buildEquipment([buildDevice('feeder', { mode: 'off', isOn: false })]),
    {
      api: { 'POST /devices/feeder/runs': respondWithError(409, 'tooCold') },
    }
  );
  await pressButton('Feed now');
  await typeInto('Portion', '40');

  await pressButton('Feed now');

  expect(
    await screen.findByText('The water is too cold for feeding.')
  ).toBeVisible();
});

test('a locked top-up is re-enabled by the keeper', async () => {
  const equipment = buildEquipment([
    buildDevice('topup', {
      mode: 'auto',
      isOn: false,
      reason: 'topupRunLimit',
    }),
  ]);
  const { listBodies } = await renderWithEquipment(equipment, {
    api: { 'PUT /devices/topup/mode': equipment },
  });

  await pressButton('I have checked, switch on');

  expect(listBodies('PUT /devices/topup/mode')).toEqual([{ mode: 'auto' }]);
});

test.each([
  ['PondOverview', 'Live level'],
  ['Ponds', 'Live · level 96 %'],
])('%s shows the live water', async (route, expected) => {
  await renderWithEquipment(buildEquipment([LIGHT_OFF]), { route });

  expect(await screen.findByText(expected)).toBeVisible();
});
