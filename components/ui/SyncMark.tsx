import { useTranslation } from 'react-i18next';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { StatusPill } from './StatusPill';

/** Marks a record whose latest change has not reached the server. */
export function SyncMark({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const state = useRecordSyncState(recordId);
  if (state === 'synced') return null;
  const isFailed = state === 'failed';
  return (
    <StatusPill
      variant="plain"
      status={isFailed ? 'red' : 'grey'}
      icon={isFailed ? 'cloud-alert' : 'cloud-upload-outline'}
      label={t(`sync.${state}`)}
    />
  );
}
