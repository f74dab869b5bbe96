import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { NoTestsState } from '@/components/water/NoTestsState';
import { WaterTestCard } from '@/components/water/WaterTestCard';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import { useWaterTests } from '@/hooks/useWaterTests';
import type { ScreenProps } from '@/lib/navigation/routes';

export function WaterTestHistoryScreen({
  navigation,
  route,
}: ScreenProps<'WaterTestHistory'>) {
  const { t } = useTranslation(['water', 'data']);
  const { pondId } = route.params;
  const pond = useRecord('pond', pondId);
  const tests = useWaterTests(pondId);
  const openTestForm = useOpenWaterTestForm(pondId);
  if (!pond) return <MissingRecordScreen title={t('history.title')} />;

  return (
    <Screen
      overline={`${pond.name} · ${t('testCount', { count: tests.length })}`}
      title={t('history.title')}
      actions={
        <>
          <IconButton
            icon="table-arrow-left"
            label={t('data:import.row')}
            onPress={() => navigation.navigate('WaterTestImport', { pondId })}
          />
          <IconButton
            icon="plus"
            label={t('logTest')}
            onPress={() => openTestForm()}
          />
        </>
      }
    >
      <ScreenList
        data={tests}
        initialNumToRender={7}
        renderItem={({ item }) => <WaterTestCard test={item} />}
        ListEmptyComponent={<NoTestsState pondId={pondId} />}
      />
    </Screen>
  );
}
