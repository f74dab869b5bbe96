import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportReview } from '@/components/data/ImportReview';
import { ImportStart } from '@/components/data/ImportStart';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsPondEditable, useOpenNewPondForm } from '@/hooks/usePonds';
import { useHasPulled, useRecords } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';
import { pickImportFile, type ImportFile } from '@/hooks/useWaterTestImport';
import type { ScreenProps } from '@/lib/navigation/routes';
import { openUpgradeSheet } from '@/lib/store/upgrade';

export function WaterTestImportScreen({
  route,
}: ScreenProps<'WaterTestImport'>) {
  const { t } = useTranslation(['data', 'common']);
  const profile = useProfile();
  const hasPulled = useHasPulled();
  const isOnline = useIsOnline();
  const openNewPondForm = useOpenNewPondForm();
  const [pondId, setPondId] = useState(route.params?.pondId);
  const [file, setFile] = useState<ImportFile | null>(null);
  const ponds = useRecords('pond').filter(
    ({ id, archivedAt }) => !archivedAt || id === route.params?.pondId
  );
  const pond = pondId ? ponds.find(({ id }) => id === pondId) : ponds[0];
  const isEditable = useIsPondEditable(pond?.id ?? '');

  async function pickFile() {
    if (!isEditable) return openUpgradeSheet('readOnly');
    const pickedFile = await pickImportFile();
    if (pickedFile) setFile(pickedFile);
  }

  if (!profile || !hasPulled || (pondId && !pond))
    return <MissingRecordScreen title={t('import.title')} />;
  if (pond && file)
    return (
      <ImportReview
        key={file.id}
        pond={pond}
        file={file}
        onPickFile={pickFile}
      />
    );
  return (
    <Screen
      overline={pond?.name}
      title={t('import.title')}
      footer={
        pond && (
          <Button
            icon="file-table-outline"
            label={t('import.chooseFile')}
            className="flex-1"
            isDisabled={!isOnline}
            onPress={pickFile}
          />
        )
      }
    >
      <ScreenScroll>
        {!isOnline && (
          <Notice
            hue="slate"
            icon="cloud-off-outline"
            title={t('common:states.needsConnection')}
            message={t('import.offline')}
          />
        )}
        {pond ? (
          <ImportStart
            ponds={ponds}
            pondId={pond.id}
            onChangePond={setPondId}
          />
        ) : (
          <EmptyState
            title={t('import.noPond')}
            message={t('import.noPondMessage')}
            action={{
              label: t('import.addPond'),
              icon: 'plus',
              onPress: openNewPondForm,
            }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
