import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePressHandler, type PressHandler } from '@/hooks/usePressHandler';
import { useIsNarrow } from '@/hooks/useTextSpace';
import type { IconName } from '@/lib/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

/** Its tiles share the row in proportion to their labels, and wrap when they do not fit. */
export function ActionTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  isPrimary?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary,
}: ActionTileProps) {
  const { handlePress } = usePressHandler(onPress);
  const minWidth = useIsNarrow() ? 'min-w-[40%]' : 'min-w-16';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      className={`${minWidth} min-h-[68px] max-w-full grow items-center justify-center gap-1 rounded-control border px-2 py-2 active:opacity-70 ${isPrimary ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      <Icon name={icon} size={24} color={isPrimary ? 'onPrimary' : 'link'} />
      <Text variant="label" color={isPrimary ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}
