import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DeviceGrid,
  DeviceGridSkeleton,
} from '@/components/devices/DeviceGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEquipment } from '@/hooks/useEquipment';
import { useDeletePanel, useOpenPanelForm, usePanels } from '@/hooks/usePanels';
import {
  listDeviceContexts,
  selectDeviceContexts,
} from '@/lib/devices/equipment';
import type { Panel } from '@/lib/devices/types';
import { askDeleteConfirmation } from '@/lib/store/dialog';

export function PanelsScreen() {
  const { t } = useTranslation('devices');
  const query = usePanels();
  const openPanelForm = useOpenPanelForm();
  const addAction = {
    icon: 'plus',
    label: t('panels.add'),
    onPress: () => openPanelForm(),
  } as const;

  return (
    <Screen
      overline={t('panels.premium')}
      title={t('panels.title')}
      actions={<IconButton {...addAction} />}
    >
      <ScreenScroll>
        <QueryContent query={query} skeleton={<DeviceGridSkeleton />}>
          {(panels) =>
            panels.length > 0 ? (
              panels.map((panel) => (
                <PanelSection key={panel.id} panel={panel} />
              ))
            ) : (
              <EmptyState
                icon="view-dashboard-outline"
                hue="purple"
                title={t('panels.emptyTitle')}
                message={t('panels.emptyMessage')}
                action={addAction}
              />
            )
          }
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}

function PanelSection({ panel }: { panel: Panel }) {
  const { t } = useTranslation(['devices', 'common']);
  const query = useEquipment((ponds) =>
    selectDeviceContexts(listDeviceContexts(ponds), panel.deviceIds)
  );
  const openPanelForm = useOpenPanelForm();
  const deletePanel = useDeletePanel();

  async function confirmDeletion() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('panels.deleteTitle'),
      message: t('panels.deleteMessage'),
    });
    if (isConfirmed) await deletePanel(panel.id);
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {panel.name}
        </Text>
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={`${t('common:actions.edit')}: ${panel.name}`}
          onPress={() => openPanelForm(panel.id)}
        />
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={`${t('common:actions.delete')}: ${panel.name}`}
          onPress={confirmDeletion}
        />
      </View>
      <QueryContent query={query} skeleton={<DeviceGridSkeleton />}>
        {(contexts) =>
          contexts.length > 0 ? (
            <DeviceGrid contexts={contexts} showsPond />
          ) : (
            <Notice hue="slate" message={t('panels.noTiles')} />
          )
        }
      </QueryContent>
    </View>
  );
}
