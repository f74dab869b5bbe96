import { Pressable, View } from 'react-native';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

interface EmptyTabProps {
  icon: IconName;
  hue: Hue;
  title: string;
  message: string;
}

export function EmptyTab({ icon, hue, title, message }: EmptyTabProps) {
  return (
    <View className="items-center gap-1 px-6 py-6">
      <IconCircle name={icon} hue={hue} size={56} />
      <Text variant="bold" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

interface TabLinkProps {
  caption: string;
  label: string;
  onPress(): void;
}

/** The last row of a tab, which leads to the complete list. */
export function TabLink({ caption, label, onPress }: TabLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 border-t border-border py-2 pl-3 pr-2 active:bg-surfaceMuted"
    >
      <Text variant="small" color="textSecondary" className="flex-1">
        {caption}
      </Text>
      <Text variant="label" color="link">
        {label}
      </Text>
      <Icon name="chevron-right" color="link" />
    </Pressable>
  );
}
