import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { MAX_CONFINED_FONT_SCALE } from './FontScaleLimit';
import { Icon } from './Icon';
import { Text } from './Text';

interface ImageLabelProps {
  icon: IconName;
  label: string;
  className?: string;
}

/** A dark pill that stays legible over a photo or artwork. */
export function ImageLabel({ icon, label, className = '' }: ImageLabelProps) {
  return (
    <View
      className={`min-h-7 flex-row items-center gap-1.5 rounded-full bg-imageLabel px-2.5 ${className}`}
    >
      <Icon name={icon} size={16} color="onHeader" />
      <Text
        variant="label"
        color="onHeader"
        className="shrink"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
