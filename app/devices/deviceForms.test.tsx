import { fireEvent, screen } from '@testing-library/react-native';
import { useUpgradeStore } from '@/lib/store/upgrade';
import {
  buildDevice,
  buildEquipment,
  POND,
  renderWithEquipment,
} from '@/testing/equipment';
import { respondWithError } from '@/testing/fakeApi';
import { createFakeQrCamera } from '@/testing/fakeServices';
import {
  flushUpdates,
  getCurrentRoute,
  pressButton,
  typeInto,
} from '@/testing/renderApp';

const EQUIPMENT = buildEquipment(
  ['pump', 'heater', 'feeder', 'topup'].map((channel) =>
    buildDevice(channel, { isOn: false, mode: 'off' })
  )
);

/** Opens `route`, with `apiRoute` answering `response`. Returns a function that lists its bodies. */
async function renderForm(
  route,
  params,
  apiRoute,
  { response = EQUIPMENT, api = {}, ...options } = {}
) {
  const { listBodies } = await renderWithEquipment(EQUIPMENT, {
    route,
    params: { pondId: POND.id, ...params },
    api: { [apiRoute]: response, ...api },
    ...options,
  });
  return () => listBodies(apiRoute);
}

describe('pairing', () => {
  const apiRoute = `POST /ponds/${POND.id}/controllers`;

  test('a scanned code pairs the controller', async () => {
    const listBodies = await renderForm('PairController', {}, apiRoute);

    fireEvent(
      await screen.findByTestId('qr-camera'),
      'scan',
      'IKEMORI:AAAA-BBBB-CCCC'
    );
    await flushUpdates();

    expect(await screen.findByText('Controller paired')).toBeOnTheScreen();
    expect(listBodies()).toEqual([{ code: 'IKEMORI:AAAA-BBBB-CCCC' }]);
  });

  test('with the camera denied, a typed code gets its error beside it', async () => {
    await renderForm('PairController', {}, apiRoute, {
      response: respondWithError(409, 'controllerTaken'),
      services: { qrCamera: createFakeQrCamera(false) },
    });
    await typeInto('Pairing code', 'AAAA-BBBB-CCCC');

    await pressButton('Pair');

    expect(await screen.findByText(/belongs to another keeper/)).toBeVisible();
  });
});

describe('plug set-up', () => {
  const apiRoute = `POST /ponds/${POND.id}/plugs`;
  const response = { gatewayId: 'plug', url: 'wss://ikemori.test/plug/secret' };

  async function chooseChannel(name) {
    await pressButton('What is plugged in?');
    await pressButton(name, 'radio');
  }

  test('a heater needs the answer about its thermostat', async () => {
    const listBodies = await renderForm('PlugSetup', {}, apiRoute, {
      response,
    });
    await chooseChannel('Heater');

    await pressButton('Continue');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
    expect(listBodies()).toEqual([]);
  });

  test('the guide shows the address', async () => {
    await renderForm('PlugSetup', {}, apiRoute, { response });
    await chooseChannel('Pump');

    await pressButton('Continue');

    expect(await screen.findByText(response.url)).toBeVisible();
  });
});

test('settings send only the changed field, with a decimal comma', async () => {
  const listBodies = await renderForm(
    'DeviceSettings',
    { deviceId: 'topup' },
    'PATCH /devices/topup'
  );
  await typeInto('Flow rate', '7,5');

  await pressButton('Save');

  expect(listBodies()).toEqual([{ litresPerMinute: 7.5 }]);
});

test('the heater target steps by half a degree', async () => {
  const listBodies = await renderForm(
    'Device',
    { deviceId: 'heater' },
    'PATCH /devices/heater'
  );

  await pressButton('Increase: Target temperature');

  expect(listBodies()).toEqual([{ targetTempC: 15.5 }]);
});

test('removing a device leaves its screen', async () => {
  await renderForm('Device', { deviceId: 'pump' }, 'DELETE /devices/pump');
  await pressButton('Remove');

  await pressButton('Remove');

  expect(getCurrentRoute().name).toBe('More');
});

test('an "Off" schedule is saved without the price limit that it hides', async () => {
  const listBodies = await renderForm(
    'ScheduleForm',
    { deviceId: 'heater' },
    'POST /devices/heater/schedules'
  );
  await typeInto('Own price limit per kWh (optional)', 'cheap');
  await pressButton('Off', 'radio');

  await pressButton('Save');

  expect(listBodies()).toMatchObject([{ action: 'off', maxPricePerKwh: null }]);
});

test('a feeding schedule has a time, days and a portion', async () => {
  const listBodies = await renderForm(
    'ScheduleForm',
    { deviceId: 'feeder' },
    'POST /devices/feeder/schedules'
  );
  await typeInto('Portion', '40');
  await pressButton('Sun', 'checkbox');

  await pressButton('Save');

  expect(listBodies()).toEqual([
    {
      time: '08:00',
      weekdays: [1, 2, 3, 4, 5, 6],
      action: 'on',
      grams: 40,
      maxPricePerKwh: null,
    },
  ]);
});

test('a tariff saves its periods and switches energy mode on', async () => {
  const listBodies = await renderForm(
    'TariffForm',
    {},
    `PUT /ponds/${POND.id}/energy`,
    { response: { settings: null, slots: [], areas: [] } }
  );
  await typeInto('Limit per kWh', '0,25');
  const [dayPrice, nightPrice] = screen.getAllByLabelText('Price per kWh');
  fireEvent.changeText(dayPrice, '0.3125');
  fireEvent.changeText(nightPrice, '0.18');

  await pressButton('Save');

  expect(listBodies()).toMatchObject([
    {
      isEnabled: true,
      maxPricePerKwh: 0.25,
      tariffPeriods: [{ pricePerKwh: 0.3125 }, { pricePerKwh: 0.18 }],
    },
  ]);
});

describe.each([
  ['Devices', 'Increase: Limit per kWh', { maxPricePerKwh: 0.26 }],
  ['TariffForm', 'Save', {}],
])('%s with a stored tariff', (route, buttonName, changes) => {
  test('keeps the other settings', async () => {
    const settings = {
      isEnabled: true,
      maxPricePerKwh: 0.25,
      currency: 'EUR',
      priceSource: 'tariff',
      tariffPeriods: [{ startTime: '06:00', days: 'all', pricePerKwh: 0.3125 }],
      areaCode: null,
      exchangeRate: 1,
      surchargePerKwh: 0,
    };
    const response = { settings, slots: [], areas: [] };
    const path = `/ponds/${POND.id}/energy`;
    const listBodies = await renderForm(route, {}, `PUT ${path}`, {
      response,
      api: { [`GET ${path}`]: response },
    });

    await pressButton(buttonName);

    expect(listBodies()).toEqual([{ ...settings, ...changes }]);
  });
});

test('history charts only the metrics that have readings', async () => {
  const points = [
    { at: '2027-06-02T09:00:00Z', tempC: 18.5, levelPct: null, powerW: null },
  ];
  const response = {
    start: '2027-06-01T10:00:00Z',
    end: '2027-06-02T10:00:00Z',
    intervalSeconds: 900,
    points,
  };

  await renderForm('DeviceHistory', {}, `GET /ponds/${POND.id}/readings`, {
    response,
  });

  expect(await screen.findByText('18.5 °C to 18.5 °C')).toBeVisible();
  expect(screen.queryByText('Power')).toBeNull();
});

describe('panels', () => {
  const panel = {
    id: 'panel',
    name: 'Evening',
    deviceIds: ['pump', 'removed', 'heater'],
  };
  const api = { 'GET /panels': { panels: [panel] } };

  test('a free account gets the Upgrade sheet in place of the editor', async () => {
    await renderWithEquipment(EQUIPMENT, {
      route: 'Panels',
      profile: { plan: 'free' },
      api,
    });

    await pressButton('New panel');

    expect(useUpgradeStore.getState().reason).toBe('panels');
  });

  test('tiles can be reordered', async () => {
    const listBodies = await renderForm(
      'PanelForm',
      { panelId: 'panel' },
      'PUT /panels/panel',
      { response: panel, profile: { plan: 'premium' }, api }
    );
    await pressButton('Move Heater up');

    await pressButton('Save');

    expect(listBodies()).toEqual([
      { name: 'Evening', deviceIds: ['heater', 'pump'] },
    ]);
  });
});
