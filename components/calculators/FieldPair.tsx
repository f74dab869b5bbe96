import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two fields side by side, which stack on a narrow screen. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <View className="grow basis-40">{children[0]}</View>
      <View className="grow basis-40">{children[1]}</View>
    </View>
  );
}
