import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { useOpenWaterTestForm } from '@/hooks/usePonds';

export function PondActionTiles({ pondId }: { pondId: string }) {
  const { t } = useTranslation(['ponds', 'water']);
  const navigation = useNavigation();
  const openTestForm = useOpenWaterTestForm(pondId);
  return (
    <ActionTiles>
      <ActionTile
        isPrimary
        icon="test-tube"
        label={t('water:logTest')}
        onPress={() => openTestForm()}
      />
      <ActionTile
        icon="grain"
        label={t('overview.feedingPlan')}
        onPress={() => navigation.navigate('FeedingPlan', { pondId })}
      />
      <ActionTile
        icon="power-plug-outline"
        label={t('overview.devices')}
        onPress={() => navigation.navigate('Devices', { pondId })}
      />
      <ActionTile
        icon="chart-line"
        label={t('overview.charts')}
        onPress={() => navigation.navigate('WaterCharts', { pondId })}
      />
    </ActionTiles>
  );
}
