import type { Routes } from '@/lib/navigation/routes';
import { ControllerScreen } from './ControllerScreen';
import { DeviceHistoryScreen } from './DeviceHistoryScreen';
import { DeviceScreen } from './DeviceScreen';
import { DeviceSettingsScreen } from './DeviceSettingsScreen';
import { DevicesScreen } from './DevicesScreen';
import { PairControllerScreen } from './PairControllerScreen';
import { PanelFormScreen } from './PanelFormScreen';
import { PanelsScreen } from './PanelsScreen';
import { PlugSetupScreen } from './PlugSetupScreen';
import { ScheduleFormScreen } from './ScheduleFormScreen';
import { TariffFormScreen } from './TariffFormScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Devices: { pondId: string };
    DeviceHistory: { pondId: string };
    PairController: { pondId: string };
    PlugSetup: { pondId: string };
    TariffForm: { pondId: string };
    Controller: { gatewayId: string };
    Device: { deviceId: string };
    DeviceSettings: { deviceId: string };
    ScheduleForm: { deviceId: string; scheduleId?: string };
    Panels: undefined;
    PanelForm: { panelId?: string } | undefined;
  }
}

export const DEVICE_ROUTES: Routes = {
  Devices: { component: DevicesScreen, path: 'ponds/:pondId/devices' },
  DeviceHistory: {
    component: DeviceHistoryScreen,
    path: 'ponds/:pondId/readings',
  },
  PairController: {
    component: PairControllerScreen,
    path: 'ponds/:pondId/pair',
    isForm: true,
  },
  PlugSetup: {
    component: PlugSetupScreen,
    path: 'ponds/:pondId/plug',
    isForm: true,
  },
  TariffForm: {
    component: TariffFormScreen,
    path: 'ponds/:pondId/tariff',
    isForm: true,
  },
  Controller: {
    component: ControllerScreen,
    path: 'controllers/:gatewayId',
    isForm: true,
  },
  Device: { component: DeviceScreen, path: 'devices/:deviceId' },
  DeviceSettings: {
    component: DeviceSettingsScreen,
    path: 'devices/:deviceId/settings',
    isForm: true,
  },
  ScheduleForm: {
    component: ScheduleFormScreen,
    path: 'devices/:deviceId/schedule',
    isForm: true,
  },
  Panels: { component: PanelsScreen, path: 'panels' },
  PanelForm: { component: PanelFormScreen, path: 'panels/edit', isForm: true },
};
