import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissionPrompt } from '@/hooks/usePermissionPrompt';
import type { PositionResult } from '@/lib/services/types';
import { showToast } from '@/lib/store/toast';

type PositionStatus = PositionResult['status'];

interface PositionPromptProps {
  status: PositionStatus | undefined;
  onChoosePosition(): Promise<PositionStatus>;
}

/** Explains the empty city search, and offers the phone's position in its place. */
export function PositionPrompt({
  status = 'found',
  onChoosePosition,
}: PositionPromptProps) {
  const { t } = useTranslation('vets');
  const showPermissionPrompt = usePermissionPrompt();

  async function choosePosition() {
    const newStatus = await onChoosePosition();
    if (newStatus === 'denied') await showPermissionPrompt('location');
    if (newStatus === 'unavailable')
      showToast(t('position.unavailable'), 'error');
  }

  return (
    <EmptyState
      icon={
        status === 'found' ? 'city-variant-outline' : 'map-marker-off-outline'
      }
      hue="teal"
      title={t(`position.${status}`)}
      message={t('position.message')}
      action={{
        label: t('position.use'),
        icon: 'crosshairs-gps',
        variant: 'tinted',
        onPress: choosePosition,
      }}
    />
  );
}
