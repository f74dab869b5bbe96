import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { IconCircle } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  hue: Hue;
  value: string;
  caption: string;
  className?: string;
}

/** A value with its caption beside a tinted icon. Facts share a row equally. */
export function Fact({
  icon,
  hue,
  value,
  caption,
  className = 'flex-1',
}: FactProps) {
  return (
    <View accessible className={`flex-row items-center gap-2 ${className}`}>
      <IconCircle name={icon} hue={hue} />
      <View className="shrink">
        <Text variant="bold">{value}</Text>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}
