import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePressHandler, type PressHandler } from '@/hooks/usePressHandler';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. It may be a control only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Makes the row an option of a choice, with a check mark when selected. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  hue,
  leading,
  value,
  trailing,
  onPress,
  isSelected,
  isDestructive,
}: ListRowProps) {
  const { handlePress } = usePressHandler(onPress);
  const isOption = isSelected !== undefined;
  const hasLargeText = useHasLargeText();
  // At a large font size the value goes below the title, and so does a wide trailing view.
  const canWrap = hasLargeText && Boolean(trailing);
  const rowClasses = `min-h-14 flex-row items-center justify-end gap-x-3 px-3 py-2 ${canWrap ? 'flex-wrap content-center' : ''}`;
  const valueText = value ? (
    <Text
      variant="small"
      color="textSecondary"
      className={hasLargeText ? '' : 'max-w-[45%] text-right'}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ??
        (icon && <IconCircle name={icon} hue={isDestructive ? 'red' : hue} />)}
      <View className={`flex-1 ${canWrap ? 'min-w-[65%]' : ''}`}>
        <Text variant="strong" color={isDestructive ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing ??
        (onPress && !isOption && <Icon name="chevron-right" size={22} />)}
      {isSelected && <Icon name="check" size={22} color="link" />}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={handlePress}
      className={`${rowClasses} active:bg-surfaceMuted`}
    >
      {content}
    </Pressable>
  );
}
