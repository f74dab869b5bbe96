import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/theme/icons';
import type { ColorToken, Hue } from '@/lib/theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}

interface IconCircleProps {
  name: IconName;
  hue?: Hue;
  size?: number;
}

export function IconCircle({ name, hue = 'blue', size = 36 }: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center rounded-full bg-${hue}Tint`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={hue} />
    </View>
  );
}
