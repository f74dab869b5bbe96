import { Icon } from '@/components/ui/Icon';
import type { Koi } from '@/lib/sync/recordTypes';

/** Renders nothing for an unknown sex. */
export function SexIcon({
  sex,
  size = 17,
}: {
  sex: Koi['sex'];
  size?: number;
}) {
  if (sex === 'unknown') return null;
  return sex === 'f' ? (
    <Icon name="gender-female" color="pink" size={size} />
  ) : (
    <Icon name="gender-male" color="blue" size={size} />
  );
}
