import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextSpace';

/** Two fields side by side, which stack on a narrow screen and at a large font size. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const classes = useHasLargeText() ? 'w-full' : 'grow basis-40';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <View className={classes}>{children[0]}</View>
      <View className={classes}>{children[1]}</View>
    </View>
  );
}
