import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

/** Below this width, at normal font size, tiles go two to a row. */
const SINGLE_ROW_WIDTH = 360;

/** Its tiles share the row in proportion to their labels, and wrap when they do not fit. */
export function ActionTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary,
}: ActionTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const minWidth =
    width / fontScale < SINGLE_ROW_WIDTH ? 'min-w-[40%]' : 'min-w-16';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${minWidth} min-h-[68px] grow items-center justify-center gap-1 rounded-control border px-2 py-2 active:opacity-70 ${isPrimary ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      <Icon name={icon} size={24} color={isPrimary ? 'onPrimary' : 'link'} />
      <Text variant="label" color={isPrimary ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}
