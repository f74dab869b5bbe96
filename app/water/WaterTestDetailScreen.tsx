import { useTranslation } from 'react-i18next';
import { WaterTestRead } from '@/components/advisor/WaterTestRead';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SyncMark } from '@/components/ui/SyncMark';
import { Text } from '@/components/ui/Text';
import { FindingList } from '@/components/water/FindingList';
import { TestReadings } from '@/components/water/TestReadings';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import { joinParts } from '@/lib/format/text';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { deleteRecord } from '@/lib/sync/writes';

export function WaterTestDetailScreen({
  navigation,
  route,
}: ScreenProps<'WaterTestDetail'>) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const { testId } = route.params;
  const test = useRecord('waterTest', testId);
  const pond = useRecord('pond', test?.pondId);
  const stripPhoto = useRecord('photo', test?.stripPhotoId);
  const openTestForm = useOpenWaterTestForm(test?.pondId ?? '');
  if (!test) return <MissingRecordScreen title={t('form.title')} />;

  async function deleteTest() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('waterTest', testId);
    navigation.goBack();
  }

  return (
    <Screen
      overline={joinParts([
        formatter.formatDate(test.takenAt, 'time'),
        pond?.name,
      ])}
      title={formatter.formatDay(test.takenAt)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('form.editTitle')}
          onPress={() => openTestForm(testId)}
        />
      }
    >
      <ScreenScroll>
        <SyncMark recordId={testId} />
        <FindingList test={test} />
        <WaterTestRead test={test} />
        <TestReadings test={test} />
        {stripPhoto && (
          <Section title={t('stripPhoto')}>
            <PhotoTile
              photo={stripPhoto}
              size="full"
              label={t('stripPhoto')}
              className="aspect-[4/3] w-full"
            />
          </Section>
        )}
        {test.note ? (
          <Section title={t('detail.note')}>
            <Card className="p-3">
              <Text>{test.note}</Text>
            </Card>
          </Section>
        ) : null}
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('detail.delete')}
          onPress={deleteTest}
          className="mt-2"
        />
      </ScreenScroll>
    </Screen>
  );
}
