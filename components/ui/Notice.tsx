import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  hue?: Hue;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  icon = 'information-outline',
  hue = 'primary',
  children,
}: NoticeProps) {
  return (
    <View className={`gap-2 rounded-card p-3 bg-${hue}Tint`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={hue} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? (
            <Text variant="bold" color={hue}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={hue}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
