import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useReasoning } from '@/hooks/usePairings';
import { hasErrorCode } from '@/lib/api/errors';
import type { Pairing } from '@/lib/api/services/pairings';

/** The model's wording. The rest of a result does not depend on it. */
export function Reasoning({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation(['breeding', 'common']);
  const { data: text, error, isFetching, refetch } = useReasoning(pairing);

  if (text) {
    return (
      <Card className="gap-2 p-3">
        <Text selectable>{text}</Text>
        <Text variant="caption" color="textSecondary">
          {t('reasoning.source')}
        </Text>
      </Card>
    );
  }
  if (isFetching) {
    return (
      <Card
        accessible
        role="progressbar"
        aria-label={t('common:states.loading')}
        className="gap-2.5 p-3"
      >
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5 w-2/3" />
      </Card>
    );
  }
  if (hasErrorCode(error, 'modelUnavailable'))
    return <Notice hue="slate" message={t('reasoning.unavailable')} />;
  return (
    <Notice
      hue="slate"
      icon="alert-circle-outline"
      message={t('reasoning.failed')}
    >
      <Button
        variant="outline"
        isCompact
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={refetch}
      />
    </Notice>
  );
}
