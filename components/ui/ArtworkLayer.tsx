import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * Covers a padded parent, for `Ripples` and `SwimmingKoi`. Yoga leaves a parent's padding out of
 * their percentages, which would move them up and to the left.
 */
export function ArtworkLayer({ children }: { children: ReactNode }) {
  return (
    <View className="pointer-events-none absolute inset-0">{children}</View>
  );
}
