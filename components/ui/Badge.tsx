import { View } from 'react-native';
import { Text } from './Text';

const MAX_COUNT = 99;

export function Badge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}) {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5 ${className}`}
    >
      <Text
        variant="captionStrong"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
