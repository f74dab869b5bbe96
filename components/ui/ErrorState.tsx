import { useTranslation } from 'react-i18next';
import type { PressHandler } from '@/hooks/usePressHandler';
import { hasErrorCode } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import { EmptyState } from './EmptyState';

/** A request that failed, or "Needs connection" when the server could not be reached. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: PressHandler;
}) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'network');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      hue={isOffline ? 'slate' : 'red'}
      title={t(isOffline ? 'states.needsConnection' : 'states.failed')}
      message={
        isOffline ? t('states.needsConnectionMessage') : translateError(error)
      }
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'tinted',
        onPress: onRetry,
      }}
    />
  );
}
