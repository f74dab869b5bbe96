import { View } from 'react-native';
import type { PressHandler } from '@/hooks/usePressHandler';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hue' | 'isDestructive'
> & { onPress: PressHandler };

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  actions: readonly SheetAction[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <View className="-mx-3">
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              sheet.onClose();
              return action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
