import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { WaterTestForm } from '@/components/water/WaterTestForm';
import { useRecord } from '@/hooks/useRecords';
import { useWaterTestDraft } from '@/hooks/useWaterTestForm';
import type { ScreenProps } from '@/lib/navigation/routes';

export function WaterTestFormScreen({
  navigation,
  route,
}: ScreenProps<'WaterTestForm'>) {
  const { t } = useTranslation('water');
  const { pondId, testId } = route.params;
  const pond = useRecord('pond', pondId);
  const test = useRecord('waterTest', testId);
  const draft = useWaterTestDraft(pondId);

  if (!pond || (testId && !test))
    return <MissingRecordScreen title={t('form.title')} />;
  if (test)
    return (
      <WaterTestForm
        pond={pond}
        test={test}
        onSaved={() => navigation.goBack()}
      />
    );
  if (draft === undefined)
    return (
      <Screen overline={pond.name} title={t('form.title')} leading="close" />
    );
  return (
    <WaterTestForm
      pond={pond}
      draft={draft}
      onSaved={(savedId) =>
        navigation.replace('WaterTestDetail', { testId: savedId })
      }
    />
  );
}
