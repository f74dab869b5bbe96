import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as api from '@/lib/api/services/devices';
import type { Schemas } from '@/lib/api/types';
import type {
  Channel,
  DeviceContext,
  PlugAddress,
  PondEquipment,
} from '@/lib/devices/types';
import { askConfirmation } from '@/lib/store/dialog';
import { requestNotificationPermission } from '@/lib/store/notificationPermission';
import { showErrorToast } from '@/lib/store/toast';
import { syncNow } from '@/lib/sync/accountSync';
import { reloadEquipment, storeEquipment } from './useEquipment';

export function useGatewaySetup(pondId: string) {
  async function pairController(code: string): Promise<void> {
    await syncNow();
    storeEquipment(await api.pairController(pondId, code));
    requestNotificationPermission().catch(showErrorToast);
  }

  async function addPlug(
    request: Schemas['PlugRequest']
  ): Promise<PlugAddress> {
    await syncNow();
    const address = await api.addPlug(pondId, request);
    await reloadEquipment();
    requestNotificationPermission().catch(showErrorToast);
    return address;
  }

  return { pairController, addPlug };
}

export function useGatewayActions(gatewayId: string) {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();

  async function confirmRemoval(
    name: string,
    losesHistory: boolean,
    remove: () => Promise<PondEquipment>
  ) {
    const isConfirmed = await askConfirmation({
      icon: 'link-variant-off',
      title: t('remove.title', { name }),
      message: losesHistory
        ? `${t('remove.message')} ${t('remove.historyMessage')}`
        : t('remove.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const equipment = await remove();
    navigation.goBack();
    storeEquipment(equipment);
  }

  /** Resolves to null if the keeper keeps the old address. */
  async function renewPlugAddress(): Promise<PlugAddress | null> {
    const isConfirmed = await askConfirmation({
      icon: 'key-outline',
      title: t('plug.renew'),
      message: t('plug.renewMessage'),
      confirmLabel: t('plug.continue'),
    });
    return isConfirmed ? api.renewPlugAddress(gatewayId) : null;
  }

  return {
    renewPlugAddress,
    renameGateway: async (name: string | null) =>
      storeEquipment(await api.renameGateway(gatewayId, name)),
    addChannel: async (channel: Channel) =>
      storeEquipment(await api.addChannel(gatewayId, channel)),
    removeGateway: (name: string) =>
      confirmRemoval(name, true, () => api.removeGateway(gatewayId)),
    removeDevice: (name: string, { device, gateway }: DeviceContext) =>
      confirmRemoval(name, gateway.kind === 'plug', () =>
        api.removeDevice(device.id)
      ),
  };
}
