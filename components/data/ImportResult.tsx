import { useNavigation, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/lib/api/types';
import type { Pond } from '@/lib/sync/recordTypes';
import { ImportRowErrors } from './ImportRowErrors';

export function ImportResult({
  pond,
  result,
}: {
  pond: Pond;
  result: Schemas['ImportResponse'];
}) {
  const { t } = useTranslation('data');
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <EmptyState
        icon="check-circle"
        hue="green"
        title={t('import.done', {
          count: result.newCount,
          number: formatNumber(result.newCount),
        })}
        message={t('import.doneMessage', { pond: pond.name })}
        action={{
          label: t('import.showTests'),
          onPress: () =>
            navigation.dispatch(
              StackActions.popTo('WaterTestHistory', { pondId: pond.id })
            ),
        }}
      />
      <ImportRowErrors errors={result.rowErrors} />
      {result.rowErrors.length > 0 && (
        <Notice message={t('import.fixAndRepeat')} />
      )}
    </>
  );
}
