import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import glyphs from '@/assets/icons/glyphs.json';
import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/theme/icons';
import type { ColorToken, Hue } from '@/lib/theme/tokens';

const Glyph = createIconSet(
  glyphs,
  'IkemoriIcons',
  require('@/assets/icons/icons.ttf')
);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return (
    <Glyph aria-hidden name={name} size={size} color={useColors()[color]} />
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
