import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Transfer } from '@/lib/api/services/transfers';

const STATUS_STYLES = {
  pending: { status: 'amber', icon: 'clock-outline' },
  accepted: { status: 'green', icon: 'check-circle' },
  declined: { status: 'grey', icon: 'close-circle-outline' },
  cancelled: { status: 'grey', icon: 'cancel' },
  expired: { status: 'grey', icon: 'timer-sand-complete' },
} as const;

export function TransferStatusPill({
  status,
  variant,
}: {
  status: Transfer['status'];
  variant?: 'plain';
}) {
  const { t } = useTranslation('transfers');
  return (
    <StatusPill
      {...STATUS_STYLES[status]}
      variant={variant}
      label={t(`status.${status}`)}
    />
  );
}
