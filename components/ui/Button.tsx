import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { usePressHandler, type PressHandler } from '@/hooks/usePressHandler';
import type { IconName } from '@/lib/theme/icons';
import type { ColorToken } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  tinted: { background: 'bg-primaryTint', color: 'primary' },
  outline: { background: 'border border-border bg-surface', color: 'text' },
  link: { background: '', color: 'link' },
  destructive: { background: 'bg-redTint', color: 'red' },
  emergency: { background: 'bg-emergency', color: 'onHeader' },
} satisfies Record<string, { background: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button shows a spinner; a rejection becomes a toast. */
  onPress: PressHandler;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { handlePress, isPending } = usePressHandler(onPress);
  const { background, color } = VARIANTS[variant];
  const isWorking = isBusy || isPending;
  const size = isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1.5 active:opacity-70 ${size} ${background} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isWorking ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
