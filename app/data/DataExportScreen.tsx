import { useTranslation } from 'react-i18next';
import { ExportContents } from '@/components/data/ExportContents';
import { ExportFiles } from '@/components/data/ExportFiles';
import { ProgressCard } from '@/components/data/ProgressCard';
import { Button } from '@/components/ui/Button';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDataExport } from '@/hooks/useDataExport';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';
import type { Profile } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';

export function DataExportScreen() {
  const { t } = useTranslation('data');
  const profile = useProfile();
  const hasPulled = useHasPulled();
  return profile && hasPulled ? (
    <DataExport profile={profile} />
  ) : (
    <MissingRecordScreen title={t('export.title')} />
  );
}

function DataExport({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['data', 'common']);
  const { progress, result, isRunning, hasFailed, startExport, cancelExport } =
    useDataExport(profile);
  const onlyPart = result?.parts.length === 1 ? result.parts[0] : undefined;

  function getProgressDetail(): string {
    if (!progress) return t('export.collecting');
    return progress.done < progress.total
      ? t('export.photoProgress', {
          done: progress.done + 1,
          total: progress.total,
        })
      : t('export.packing');
  }

  return (
    <Screen
      overline={t('section')}
      title={t('export.title')}
      footer={
        isRunning ? (
          <Button
            variant="tinted"
            label={t('common:actions.cancel')}
            className="flex-1"
            onPress={cancelExport}
          />
        ) : (
          <>
            <Button
              variant={result ? 'tinted' : 'primary'}
              label={t(result ? 'export.again' : 'export.start')}
              className="flex-1"
              onPress={startExport}
            />
            {onlyPart && (
              <Button
                icon="share-variant-outline"
                label={t('common:actions.share')}
                className="flex-1"
                onPress={() => getServices().documents.shareFile(onlyPart)}
              />
            )}
          </>
        )
      }
    >
      <ScreenScroll>
        {isRunning && (
          <ProgressCard
            title={t('export.running')}
            detail={getProgressDetail()}
            progress={progress}
          />
        )}
        {hasFailed && (
          <Notice
            hue="red"
            icon="alert-octagon"
            title={t('export.failed')}
            message={t('export.failedMessage')}
          />
        )}
        {result && <ExportFiles result={result} />}
        <ExportContents />
        <Text variant="small" color="textSecondary" className="px-1">
          {t('export.formats')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
