import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The iOS number keypad has no return key, so every form offers these. */
export function FieldStepper({
  onStep,
}: {
  onStep(direction: 'prev' | 'next'): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        variant="tinted"
        icon="chevron-up"
        label={t('actions.previousField')}
        onPress={() => onStep('prev')}
      />
      <IconButton
        variant="tinted"
        icon="chevron-down"
        label={t('actions.nextField')}
        onPress={() => onStep('next')}
      />
    </>
  );
}
