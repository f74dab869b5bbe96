import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';

/** Two parents side by side, joined by a heart. */
export function ParentPair({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row gap-3">
      <FontScaleLimit>{children}</FontScaleLimit>
      <View className="pointer-events-none absolute inset-x-0 top-9 items-center">
        <View className="h-10 w-10 items-center justify-center rounded-full border-4 border-background bg-pinkTint">
          <Icon name="heart" size={18} color="pink" />
        </View>
      </View>
    </View>
  );
}
