import { sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { Channel, HistoryRange } from '@/lib/devices/types';

const buildParams = (id: string) => ({ params: { path: { id } } });

export async function fetchEquipment() {
  return (await sendRequest((api) => api.GET('/equipment'))).ponds;
}

export function fetchReadingHistory(pondId: string, range: HistoryRange) {
  const params = { path: { id: pondId }, query: { range } };
  return sendRequest((api) => api.GET('/ponds/{id}/readings', { params }));
}

export function pairController(pondId: string, code: string) {
  return sendRequest((api) =>
    api.POST('/ponds/{id}/controllers', {
      ...buildParams(pondId),
      body: { code },
    })
  );
}

export function addPlug(pondId: string, body: Schemas['PlugRequest']) {
  return sendRequest((api) =>
    api.POST('/ponds/{id}/plugs', { ...buildParams(pondId), body })
  );
}

export function renewPlugAddress(gatewayId: string) {
  return sendRequest((api) =>
    api.POST('/gateways/{id}/address', buildParams(gatewayId))
  );
}

export function renameGateway(gatewayId: string, name: string | null) {
  return sendRequest((api) =>
    api.PATCH('/gateways/{id}', { ...buildParams(gatewayId), body: { name } })
  );
}

export function removeGateway(gatewayId: string) {
  return sendRequest((api) =>
    api.DELETE('/gateways/{id}', buildParams(gatewayId))
  );
}

export function addChannel(gatewayId: string, channel: Channel) {
  return sendRequest((api) =>
    api.POST('/gateways/{id}/devices', {
      ...buildParams(gatewayId),
      body: { channel },
    })
  );
}

export function updateDevice(deviceId: string, body: Schemas['DeviceUpdate']) {
  return sendRequest((api) =>
    api.PATCH('/devices/{id}', { ...buildParams(deviceId), body })
  );
}

export function removeDevice(deviceId: string) {
  return sendRequest((api) =>
    api.DELETE('/devices/{id}', buildParams(deviceId))
  );
}

export function setDeviceMode(
  deviceId: string,
  body: Schemas['DeviceModeRequest']
) {
  return sendRequest((api) =>
    api.PUT('/devices/{id}/mode', { ...buildParams(deviceId), body })
  );
}

export function startDeviceRun(deviceId: string, grams?: number) {
  return sendRequest((api) =>
    api.POST('/devices/{id}/runs', {
      ...buildParams(deviceId),
      body: { grams },
    })
  );
}

export function addSchedule(deviceId: string, body: Schemas['ScheduleFields']) {
  return sendRequest((api) =>
    api.POST('/devices/{id}/schedules', { ...buildParams(deviceId), body })
  );
}

export function replaceSchedule(
  scheduleId: string,
  body: Schemas['ScheduleFields']
) {
  return sendRequest((api) =>
    api.PUT('/schedules/{id}', { ...buildParams(scheduleId), body })
  );
}

export function deleteSchedule(scheduleId: string) {
  return sendRequest((api) =>
    api.DELETE('/schedules/{id}', buildParams(scheduleId))
  );
}

export function fetchEnergy(pondId: string) {
  return sendRequest((api) =>
    api.GET('/ponds/{id}/energy', buildParams(pondId))
  );
}

export function saveEnergySettings(
  pondId: string,
  body: Schemas['EnergySettingsFields']
) {
  return sendRequest((api) =>
    api.PUT('/ponds/{id}/energy', { ...buildParams(pondId), body })
  );
}

export async function fetchPanels() {
  return (await sendRequest((api) => api.GET('/panels'))).panels;
}

export function savePanel(
  panelId: string | undefined,
  body: Schemas['PanelFields']
) {
  return sendRequest((api) =>
    panelId
      ? api.PUT('/panels/{id}', { ...buildParams(panelId), body })
      : api.POST('/panels', { body })
  );
}

export function deletePanel(panelId: string) {
  return sendRequest((api) => api.DELETE('/panels/{id}', buildParams(panelId)));
}
