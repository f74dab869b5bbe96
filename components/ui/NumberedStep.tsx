import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function NumberedStep({
  stepNumber,
  children,
}: {
  stepNumber: number;
  children: ReactNode;
}) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primaryTint">
        <Text variant="captionStrong" color="primary">
          {stepNumber}
        </Text>
      </View>
      <View className="flex-1 items-start gap-2">{children}</View>
    </View>
  );
}
