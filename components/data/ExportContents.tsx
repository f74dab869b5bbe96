import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';

export function ExportContents() {
  const { t } = useTranslation(['data', 'common']);
  const { formatNumber } = useFormatter();
  const isOnline = useIsOnline();
  const testCount = useRecords('waterTest').length;
  const koiCount = useRecords('koi').length;
  const photoCount = useRecords('photo').length;
  return (
    <Section title={t('export.contents')}>
      <ListCard>
        <ListRow
          icon="test-tube"
          title={t('export.tests')}
          subtitle={t('export.testsHint')}
          value={formatNumber(testCount)}
        />
        <ListRow
          icon="fish"
          hue="orange"
          title={t('export.koi')}
          subtitle={t('export.koiHint')}
          value={formatNumber(koiCount)}
        />
        <ListRow
          icon="image-multiple-outline"
          hue="purple"
          title={t('export.photos')}
          subtitle={t(
            isOnline ? 'export.photosHint' : 'export.photosOfflineHint'
          )}
          value={formatNumber(photoCount)}
        />
        <ListRow
          icon={isOnline ? 'cloud-outline' : 'cloud-off-outline'}
          hue={isOnline ? 'cyan' : 'slate'}
          title={t('export.serverRecords')}
          subtitle={
            isOnline
              ? t('export.serverRecordsHint')
              : t('common:states.needsConnection')
          }
        />
      </ListCard>
    </Section>
  );
}
