import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFailedOperations } from '@/hooks/useSyncStatus';
import { translateErrorCode } from '@/lib/i18n/errorMessages';
import { retryOperations } from '@/lib/sync/writes';

interface SyncFailureNoticeProps {
  recordIds: readonly string[];
  title: string;
}

/** Gives the reason why the server refused a change to one of `recordIds`, if it did. */
export function SyncFailureNotice({
  recordIds,
  title,
}: SyncFailureNoticeProps) {
  const { t } = useTranslation();
  const operations = useFailedOperations().filter(({ recordId }) =>
    recordIds.includes(recordId)
  );
  const failure = operations[0]?.failure;
  if (!failure) return null;
  return (
    <Notice
      icon="cloud-alert"
      hue="red"
      title={title}
      message={translateErrorCode(failure.code)}
    >
      <Button
        isCompact
        variant="outline"
        icon="refresh"
        label={t('actions.retry')}
        onPress={() => retryOperations(operations)}
      />
    </Notice>
  );
}
