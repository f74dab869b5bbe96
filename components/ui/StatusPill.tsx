import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_ICONS, type IconName } from '@/lib/theme/icons';
import type { Status } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  status: Status;
  /** Defaults to the status's own word. */
  label?: string;
  icon?: IconName;
  /** `onTint` is for a strip of the same colour; `plain` has no outline. */
  variant?: 'filled' | 'onTint' | 'plain';
}

/** A status is always icon, word and colour together. */
export function StatusPill({
  status,
  label,
  icon,
  variant = 'filled',
}: StatusPillProps) {
  const { t } = useTranslation();
  const fill = variant === 'onTint' ? 'bg-surface' : `bg-${status}Tint`;
  const outline =
    variant === 'plain'
      ? ''
      : `min-h-7 rounded-full border px-2.5 border-${status}Border ${fill}`;
  return (
    <View className={`flex-row items-center gap-1 ${outline}`}>
      <Icon name={icon ?? STATUS_ICONS[status]} size={16} color={status} />
      <Text variant="label" color={status} className="shrink">
        {label ?? t(`status.${status}`)}
      </Text>
    </View>
  );
}
