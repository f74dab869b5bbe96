import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperationDetails } from '@/hooks/useOperationDetails';
import { translateErrorCode } from '@/lib/i18n/errorMessages';
import { askConfirmation } from '@/lib/store/dialog';
import type { Operation } from '@/lib/sync/operations';
import { discardOperation, retryOperations } from '@/lib/sync/writes';

export function FailedOperationCard({ operation }: { operation: Operation }) {
  const { t } = useTranslation(['account', 'common']);
  const formatter = useFormatter();
  const { title, actionName, values, openCorrection } =
    useOperationDetails(operation);

  async function confirmDiscard() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('sync.discardTitle'),
      message: t(
        operation.action === 'create'
          ? 'sync.discardCreateMessage'
          : 'sync.discardMessage'
      ),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOperation(operation);
  }

  return (
    <Card>
      <ListRow
        icon="cloud-alert"
        hue="red"
        title={title}
        subtitle={`${actionName} · ${formatter.formatDateTime(operation.queuedAt)}`}
      />
      <View className="gap-3 px-3 pb-3">
        {values.length > 0 && <Text selectable>{values.join(' · ')}</Text>}
        <Notice
          hue="red"
          icon="alert-circle-outline"
          message={translateErrorCode(operation.failure?.code ?? 'unknown')}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            isCompact
            label={t('common:actions.retry')}
            onPress={() => retryOperations([operation])}
            className="grow"
          />
          {openCorrection && (
            <Button
              variant="tinted"
              isCompact
              label={t('sync.correct')}
              onPress={openCorrection}
              className="grow"
            />
          )}
          <Button
            variant="destructive"
            isCompact
            label={t('common:actions.discard')}
            onPress={confirmDiscard}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
