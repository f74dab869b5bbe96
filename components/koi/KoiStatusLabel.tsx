import { useTranslation } from 'react-i18next';
import { ImageLabel } from '@/components/ui/ImageLabel';
import type { Koi } from '@/lib/sync/recordTypes';

const STATUS_ICONS = {
  listed: 'tag-outline',
  transferPending: 'clock-outline',
  transferred: 'swap-horizontal',
  deceased: 'flower-outline',
} as const;

/** Renders nothing for an active koi. */
export function KoiStatusLabel({
  status,
  className,
}: {
  status: Koi['status'];
  className?: string;
}) {
  const { t } = useTranslation('koi');
  if (status === 'active') return null;
  return (
    <ImageLabel
      icon={STATUS_ICONS[status]}
      label={t(`status.${status}`)}
      className={className}
    />
  );
}
