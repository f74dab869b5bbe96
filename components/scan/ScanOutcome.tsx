import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import type { useScan } from '@/hooks/useScan';
import { hasErrorCode } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import { ScanResultCard } from './ScanResultCard';

export function ScanOutcome({ scan }: { scan: ReturnType<typeof useScan> }) {
  const { t } = useTranslation(['scan', 'common']);
  const colors = useColors();

  if (scan.isError && hasErrorCode(scan.error, 'modelUnavailable')) {
    return (
      <Notice
        icon="image-off-outline"
        hue="slate"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }
  if (scan.isError) {
    return (
      <Notice
        icon="alert-circle-outline"
        hue="slate"
        title={t('failed')}
        message={translateError(scan.error)}
      >
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          isCompact
          onPress={() => scan.mutate(scan.variables)}
        />
      </Notice>
    );
  }
  if (!scan.isSuccess) {
    return (
      <Card
        accessible
        role="status"
        className="flex-row items-center gap-3 p-4"
      >
        <ActivityIndicator color={colors.primary} />
        <Text color="textSecondary" className="flex-1">
          {t('scanning')}
        </Text>
      </Card>
    );
  }
  if (!scan.data.fish) {
    return (
      <Notice
        icon="fish-off"
        hue="amber"
        title={t('noFish.title')}
        message={t('noFish.message')}
      />
    );
  }
  return <ScanResultCard fish={scan.data.fish} />;
}
