import { useTranslation } from 'react-i18next';
import { SyncFailureNotice } from '@/components/koi/SyncFailureNotice';
import { useKoiPhotos } from '@/hooks/useKoi';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiSyncNotice({ koi }: { koi: Koi }) {
  const { t } = useTranslation(['koi', 'common']);
  const photoIds = useKoiPhotos(koi).map(({ id }) => id);
  return (
    <>
      <SyncFailureNotice recordIds={[koi.id]} title={t('common:sync.failed')} />
      <SyncFailureNotice
        recordIds={photoIds}
        title={t('photos.uploadFailed')}
      />
    </>
  );
}
