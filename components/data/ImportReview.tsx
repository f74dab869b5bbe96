import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import {
  useWaterTestImport,
  type ImportFile,
  type WaterTestImport,
} from '@/hooks/useWaterTestImport';
import { ApiError } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import type { Pond } from '@/lib/sync/recordTypes';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

interface ImportReviewProps {
  pond: Pond;
  file: ImportFile;
  onPickFile(): Promise<void>;
}

/** The screen from the moment that a file is chosen: preview, progress and result. */
export function ImportReview({ pond, file, onPickFile }: ImportReviewProps) {
  const { t } = useTranslation('data');
  const { formatNumber } = useFormatter();
  const session = useWaterTestImport(pond.id, file);
  const { preview, commit } = session;
  const newCount = preview.data?.newCount ?? 0;
  const hasQuestions = Boolean(preview.data?.questions.length);

  function getSubmitLabel(): string {
    if (hasQuestions) return t('import.answerFirst');
    return newCount > 0
      ? t('import.submit', { count: newCount, number: formatNumber(newCount) })
      : t('import.nothingNew');
  }

  return (
    <Screen
      overline={`${pond.name} · ${file.name}`}
      title={t('import.title')}
      actions={
        <IconButton
          icon="file-replace-outline"
          label={t('import.otherFile')}
          isDisabled={commit.isPending}
          onPress={onPickFile}
        />
      }
      footer={
        preview.data &&
        !commit.data && (
          <Button
            label={getSubmitLabel()}
            className="flex-1"
            isBusy={preview.isFetching || commit.isPending}
            isDisabled={hasQuestions || newCount === 0}
            onPress={() => commit.mutateAsync()}
          />
        )
      }
    >
      <ScreenScroll>
        <ReviewContent session={session} pond={pond} onPickFile={onPickFile} />
      </ScreenScroll>
    </Screen>
  );
}

function ReviewContent({
  session,
  pond,
  onPickFile,
}: { session: WaterTestImport } & Omit<ImportReviewProps, 'file'>) {
  const { t } = useTranslation('data');
  const { preview, commit, progress, options, setOptions } = session;
  if (commit.data) return <ImportResult pond={pond} result={commit.data} />;
  if (commit.isPending)
    return <ImportProgress title={t('import.importing')} progress={progress} />;
  if (preview.data)
    return (
      <ImportPreview
        preview={preview.data}
        isStale={preview.isPlaceholderData}
        options={options}
        onChange={setOptions}
      />
    );
  if (!preview.error || preview.isFetching)
    return <ImportProgress title={t('import.reading')} progress={progress} />;

  const { error } = preview;
  if (!(error instanceof ApiError) || error.isTransient || error.status === 401)
    return <ErrorState error={error} onRetry={preview.refetch} />;
  return (
    <EmptyState
      icon="file-alert-outline"
      hue="red"
      title={t('import.refused')}
      message={
        error.code === 'malformedCsv'
          ? t('import.malformed', { line: error.details.line })
          : translateError(error)
      }
      action={{
        label: t('import.otherFile'),
        variant: 'tinted',
        onPress: onPickFile,
      }}
    >
      {options.sheetIndex != null && (
        <Button
          variant="link"
          label={t('import.otherSheet')}
          onPress={() => setOptions({})}
        />
      )}
    </EmptyState>
  );
}
