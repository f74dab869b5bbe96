import type { Schemas } from '@/lib/api/types';
import type {
  Channel,
  Device,
  DeviceContext,
  Gateway,
  GatewayContext,
  Metric,
  PondEquipment,
} from './types';

export type LiveValues = Record<Metric, number | null>;

export function isLifeSupport(channel: Channel): boolean {
  return channel === 'pump' || channel === 'aeration';
}

/** A dosing channel runs only for a limited time, so it has no `on` mode. */
export function isDosing(channel: Channel): boolean {
  return channel === 'feeder' || channel === 'topup';
}

export function canFollowPrice(channel: Channel): boolean {
  return !isLifeSupport(channel) && !isDosing(channel);
}

export function getTopupLock({ reason }: Device) {
  const locks = [
    'topupRunLimit',
    'topupDailyLimit',
    'topupValveOpen',
    'topupLevelUnknown',
  ] as const;
  return locks.find((lock) => lock === reason);
}

export function needsCalibration(device: Device): boolean {
  if (device.channel === 'feeder') return device.gramsPerSecond === null;
  return device.channel === 'topup' && device.litresPerMinute === null;
}

export function listDeviceContexts(
  ponds: readonly PondEquipment[]
): DeviceContext[] {
  return ponds.flatMap((equipment) =>
    equipment.devices.flatMap((device) => {
      const gateway = equipment.gateways.find(
        ({ id }) => id === device.gatewayId
      );
      return gateway ? [{ device, gateway, equipment }] : [];
    })
  );
}

/** Returns the values of the online gateways: the first probe and sensor, and the total power. */
export function getLiveValues(gateways: readonly Gateway[]): LiveValues {
  const readings = gateways
    .filter(({ isOnline }) => isOnline)
    .map(({ reading }) => reading);
  const powers = readings.flatMap(({ powerByChannel }) =>
    Object.values(powerByChannel)
  );
  return {
    tempC: readings.find(({ tempC }) => tempC !== null)?.tempC ?? null,
    levelPct:
      readings.find(({ levelPct }) => levelPct !== null)?.levelPct ?? null,
    powerW:
      powers.length > 0 ? powers.reduce((sum, power) => sum + power) : null,
  };
}

/** Returns the live temperature in °C by pond id. */
export function selectProbeTemperatures(
  ponds: readonly PondEquipment[]
): Record<string, number | null> {
  return Object.fromEntries(
    ponds.map(({ pondId, gateways }) => [pondId, getLiveValues(gateways).tempC])
  );
}

/** A response can arrive after the socket event that superseded it, so the later snapshot wins. */
export function chooseLatestSnapshot(
  ponds: readonly PondEquipment[],
  received: PondEquipment
): PondEquipment {
  const known = ponds.find(({ pondId }) => pondId === received.pondId);
  return known && Date.parse(known.asOf) > Date.parse(received.asOf)
    ? known
    : received;
}

export function applySnapshot(
  ponds: readonly PondEquipment[],
  received: PondEquipment
): PondEquipment[] {
  const isKnown = ponds.some(({ pondId }) => pondId === received.pondId);
  if (!isKnown) return [...ponds, received];
  const latest = chooseLatestSnapshot(ponds, received);
  return ponds.map((pond) => (pond.pondId === latest.pondId ? latest : pond));
}

export function applyReading(
  ponds: readonly PondEquipment[],
  { pondId, gatewayId, reading }: Schemas['ReadingReceivedEvent']
): PondEquipment[] {
  const updateGateway = (gateway: Gateway) =>
    gateway.id === gatewayId
      ? { ...gateway, isOnline: true, reading }
      : gateway;
  return ponds.map((pond) =>
    pond.pondId === pondId
      ? { ...pond, gateways: pond.gateways.map(updateGateway) }
      : pond
  );
}

/** Returns the contexts of `deviceIds` in that order, without those of removed devices. */
export function selectDeviceContexts(
  contexts: readonly DeviceContext[],
  deviceIds: readonly string[]
): DeviceContext[] {
  return deviceIds.flatMap((id) =>
    contexts.filter(({ device }) => device.id === id)
  );
}

export function findGatewayContext(
  ponds: readonly PondEquipment[],
  gatewayId: string
): GatewayContext | null {
  const contexts = ponds.flatMap((equipment) =>
    equipment.gateways.map((gateway) => ({ gateway, equipment }))
  );
  return contexts.find(({ gateway }) => gateway.id === gatewayId) ?? null;
}

export function listUnusedChannels({
  gateway,
  equipment,
}: GatewayContext): Channel[] {
  const devices = equipment.devices.filter(
    ({ gatewayId }) => gatewayId === gateway.id
  );
  return gateway.channels.filter((channel) =>
    devices.every((device) => device.channel !== channel)
  );
}
