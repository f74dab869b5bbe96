import { act } from '@testing-library/react-native';
import { emitSocketEvent, setSocketConnected } from './fakeSocket';
import { buildPond } from './records';
import { flushUpdates, renderApp } from './renderApp';

export const POND = buildPond({ name: 'Garden' });

export function buildDevice(channel, fields = {}) {
  return {
    id: channel,
    gatewayId: 'controller',
    channel,
    name: null,
    mode: 'on',
    isOn: true,
    reason: 'manual',
    reasonUntil: null,
    reasonPriceLimit: null,
    hasPowerFault: false,
    followsPrice: false,
    targetTempC: 15,
    hasThermostat: false,
    gramsPerSecond: 2,
    litresPerMinute: 10,
    refillBelowPct: 90,
    schedules: [],
    ...fields,
  };
}

export function buildReading(fields = {}) {
  return {
    lastSeen: new Date().toISOString(),
    tempC: 19.4,
    levelPct: 96,
    hasTempFault: false,
    hasLevelFault: false,
    powerByChannel: { pump: 85 },
    ...fields,
  };
}

export function buildEquipment(devices, { gateway = {}, ...fields } = {}) {
  return {
    pondId: POND.id,
    asOf: new Date().toISOString(),
    areChecksRunning: true,
    topupAddedL: 120,
    topupLimitL: 600,
    currency: 'EUR',
    gateways: [
      {
        id: 'controller',
        kind: 'controller',
        name: null,
        channels: ['pump', 'light'],
        isOnline: true,
        reading: buildReading(),
        ...gateway,
      },
    ],
    devices,
    ...fields,
  };
}

export async function changeSocket(isConnected) {
  act(() => setSocketConnected(isConnected));
  await flushUpdates();
}

export async function receiveEvent(name, payload) {
  act(() => emitSocketEvent(name, payload));
  await flushUpdates();
}

/** Starts the app with an open socket. `listBodies` returns what was sent to a route. */
export async function renderWithEquipment(
  equipment,
  { api = {}, ...options } = {}
) {
  const app = await renderApp({
    route: 'Devices',
    params: { pondId: POND.id },
    records: { pond: [POND] },
    api: {
      'GET /equipment': { ponds: equipment ? [equipment] : [] },
      [`GET /ponds/${POND.id}/energy`]: {
        settings: null,
        slots: [],
        areas: [],
      },
      ...api,
    },
    ...options,
  });
  await changeSocket(true);
  const listBodies = (route) =>
    app.requests
      .filter((request) => request.route === route)
      .map(({ body }) => body);
  return { ...app, listBodies };
}
