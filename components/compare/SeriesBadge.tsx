import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getOnSeriesColor, getSeriesColor } from './seriesColors';

/** The number and colour of a koi's line, so that colour alone never identifies it. */
export function SeriesBadge({
  colorIndex,
  className = '',
}: {
  colorIndex: number;
  className?: string;
}) {
  return (
    <View
      aria-hidden
      className={`h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-${getSeriesColor(colorIndex)} ${className}`}
    >
      <Text
        variant="captionStrong"
        color={getOnSeriesColor(colorIndex)}
        maxFontSizeMultiplier={1.1}
      >
        {colorIndex + 1}
      </Text>
    </View>
  );
}
