import { Pressable } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a sheet. */
  hasMenu?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, hasMenu }: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-3.5 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Pressable>
  );
}
