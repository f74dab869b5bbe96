import { useTranslation } from 'react-i18next';
import { ApiError } from '@/lib/api/errors';
import * as api from '@/lib/api/services/devices';
import type { Schemas } from '@/lib/api/types';
import { isLifeSupport } from '@/lib/devices/equipment';
import type { DeviceContext, DeviceMode } from '@/lib/devices/types';
import { askConfirmation } from '@/lib/store/dialog';
import { syncNow } from '@/lib/sync/accountSync';
import { useIsSocketConnected } from './useConnection';
import { useDeviceNames } from './useDeviceNames';
import { storeEquipment } from './useEquipment';

const PAUSE_MINUTES = 30;

/** Each action rejects with an `ApiError`. */
export function useDeviceActions({ device, gateway }: DeviceContext) {
  const { t } = useTranslation('devices');
  const isConnected = useIsSocketConnected();
  const name = useDeviceNames().getDeviceName(device);

  /** Without the socket no confirmation could arrive, so the command is not sent. */
  function checkOnline(): void {
    if (!isConnected)
      throw new ApiError(0, 'network', 'The socket is not connected');
    if (!gateway.isOnline)
      throw new ApiError(
        409,
        'deviceOffline',
        `Gateway ${gateway.id} is offline`
      );
  }

  async function setMode(mode: DeviceMode): Promise<void> {
    checkOnline();
    if (mode === 'off' && isLifeSupport(device.channel)) return pauseDevice();
    storeEquipment(await api.setDeviceMode(device.id, { mode }));
  }

  async function pauseDevice(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'pause-circle-outline',
      title: t('pause.title', { name }),
      message: t('pause.message', { count: PAUSE_MINUTES }),
      confirmLabel: t('pause.confirm', { count: PAUSE_MINUTES }),
    });
    if (isConfirmed)
      storeEquipment(
        await api.setDeviceMode(device.id, {
          mode: 'off',
          pauseMinutes: PAUSE_MINUTES,
        })
      );
  }

  async function keepOff(): Promise<void> {
    checkOnline();
    const isConfirmed = await askConfirmation({
      icon: 'alert-octagon',
      title: `${name}: ${t('pause.keepOff')}`,
      message: t('pause.keepOffMessage'),
      confirmLabel: t('pause.keepOff'),
      isDestructive: true,
    });
    if (isConfirmed)
      storeEquipment(
        await api.setDeviceMode(device.id, { mode: 'off', pauseMinutes: null })
      );
  }

  async function startRun(grams?: number): Promise<void> {
    checkOnline();
    // The feeder must not run while a bad water test is still waiting on this phone.
    await syncNow();
    storeEquipment(await api.startDeviceRun(device.id, grams));
  }

  async function updateDevice(changes: Schemas['DeviceUpdate']): Promise<void> {
    storeEquipment(await api.updateDevice(device.id, changes));
  }

  async function saveSchedule(
    scheduleId: string | undefined,
    fields: Schemas['ScheduleFields']
  ): Promise<void> {
    storeEquipment(
      await (scheduleId
        ? api.replaceSchedule(scheduleId, fields)
        : api.addSchedule(device.id, fields))
    );
  }

  async function deleteSchedule(scheduleId: string): Promise<void> {
    storeEquipment(await api.deleteSchedule(scheduleId));
  }

  return {
    setMode,
    keepOff,
    startRun,
    updateDevice,
    saveSchedule,
    deleteSchedule,
  };
}
