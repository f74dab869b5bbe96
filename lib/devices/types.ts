import type { Schemas } from '@/lib/api/types';

export type PondEquipment = Schemas['PondEquipment'];
/** A controller or a smart plug. */
export type Gateway = Schemas['GatewayResponse'];
/** The equipment on one channel of a gateway. */
export type Device = Schemas['DeviceResponse'];
export type Channel = Device['channel'];
export type DeviceMode = Device['mode'];
export type Schedule = Schemas['ScheduleResponse'];
export type Panel = Schemas['PanelResponse'];
export type PlugAddress = Schemas['PlugAddressResponse'];
export type Alert = Schemas['AlertResponse'];
export type Energy = Schemas['EnergyResponse'];
export type EnergySettings = Schemas['EnergySettingsFields'];
export type ReadingHistory = Schemas['ReadingHistoryResponse'];
export type HistoryRange = 'day' | 'week' | 'month' | 'year';
export type Metric = 'tempC' | 'levelPct' | 'powerW';

export interface GatewayContext {
  gateway: Gateway;
  equipment: PondEquipment;
}

export interface DeviceContext extends GatewayContext {
  device: Device;
}
