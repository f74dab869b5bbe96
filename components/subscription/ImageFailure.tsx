import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';

const FAILURE_ICONS = {
  network: 'cloud-off-outline',
  modelUnavailable: 'image-off-outline',
  modelTimeout: 'timer-sand',
  modelFailed: 'alert-circle-outline',
} as const;
const FAILURE_CODES = Object.keys(
  FAILURE_ICONS
) as (keyof typeof FAILURE_ICONS)[];

/** Says why a paid image was not made. A 402 shows nothing, because the Upgrade sheet opens. */
export function ImageFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation('subscription');
  if (!error || (error instanceof ApiError && error.status === 402))
    return null;
  const code = FAILURE_CODES.find((failureCode) =>
    hasErrorCode(error, failureCode)
  );
  return (
    <Notice
      hue="amber"
      icon={FAILURE_ICONS[code ?? 'modelFailed']}
      title={t(`imageFailure.${code ?? 'modelFailed'}.title`)}
      message={code ? t(`imageFailure.${code}.message`) : translateError(error)}
    />
  );
}
