import { Pressable } from 'react-native';
import { usePressHandler, type PressHandler } from '@/hooks/usePressHandler';
import type { IconName } from '@/lib/theme/icons';
import { Badge } from './Badge';
import { Icon } from './Icon';

const VARIANTS = {
  header: { background: 'rounded-full bg-headerControl', color: 'onHeader' },
  overImage: { background: 'rounded-full bg-imageLabel', color: 'onHeader' },
  tinted: { background: 'rounded-control bg-primaryTint', color: 'primary' },
  primary: { background: 'rounded-full bg-primary', color: 'onPrimary' },
  plain: { background: '', color: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { handlePress, isPending } = usePressHandler(onPress);
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${background} ${isDisabled || isPending ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
      <Badge count={badgeCount} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
