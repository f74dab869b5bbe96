import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Chips that scroll sideways from edge to edge of a screen's padded body. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
