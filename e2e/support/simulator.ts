import { expect } from '@playwright/test';
import { callApi } from './accounts';

export function createPond(account) {
  return account.createRecord('pond', { name: 'Garden', volumeL: 12000 });
}

export function createController() {
  return callApi('POST', '/dev/simulator/controllers', { body: {} });
}

/** Sets `faults`, `temp_c` or `level_pct` of a simulated controller or plug. */
export function changeSimulator(gatewayId, body) {
  return callApi('PATCH', `/dev/simulator/devices/${gatewayId}`, { body });
}

export async function fetchEquipment(account) {
  return (await account.call('GET', '/equipment')).ponds[0];
}

/** Adds a pond with a simulated controller, and waits until that has confirmed its settings. */
export async function createControlledPond(account) {
  const pondId = await createPond(account);
  const { id, pairingCode } = await createController();
  const { devices } = await account.call(
    'POST',
    `/ponds/${pondId}/controllers`,
    { code: pairingCode }
  );
  await expect
    .poll(async () => (await fetchEquipment(account)).devices[0].reason, {
      timeout: 30_000,
    })
    .toBe('manual');
  const deviceIds = Object.fromEntries(
    devices.map((device) => [device.channel, device.id])
  );
  return { pondId, gatewayId: id, deviceIds };
}

export async function disconnectController(account, gatewayId) {
  await changeSimulator(gatewayId, { faults: ['offline'] });
  await expect
    .poll(async () => (await fetchEquipment(account)).gateways[0].isOnline, {
      timeout: 30_000,
    })
    .toBe(false);
}
