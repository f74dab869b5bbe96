import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import type { ExportResult } from '@/lib/export/archive';
import { getServices } from '@/lib/services/registry';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

export function ExportFiles({
  result: { parts, missingImageCount, hasServerData },
}: {
  result: ExportResult;
}) {
  const { t } = useTranslation('data');
  const { formatNumber } = useFormatter();
  const formatSize = (byteCount: number) =>
    `${formatNumber(Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES), { maxDigits: 1 })} MB`;
  const omissions = [
    !hasServerData && t('export.withoutServerRecords'),
    missingImageCount > 0 &&
      t('export.withoutPhotos', { count: missingImageCount }),
  ].filter(Boolean);

  return (
    <>
      <Notice
        hue="green"
        icon="check-circle"
        title={t('export.ready')}
        message={
          parts.length === 1
            ? t('export.readyMessage')
            : t('export.partsMessage', { partCount: parts.length })
        }
      />
      {omissions.length > 0 && (
        <Notice
          hue="amber"
          icon="cloud-off-outline"
          title={t('export.incomplete')}
          message={[...omissions, t('export.retryOnline')].join(' ')}
        />
      )}
      <ListCard>
        {parts.map((part) => (
          <ListRow
            key={part.name}
            icon="folder-zip-outline"
            hue="indigo"
            title={part.name}
            subtitle={formatSize(part.byteCount)}
            trailing={
              <Icon name="share-variant-outline" size={22} color="link" />
            }
            onPress={() => getServices().documents.shareFile(part)}
          />
        ))}
      </ListCard>
    </>
  );
}
