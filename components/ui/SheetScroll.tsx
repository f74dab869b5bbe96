import { useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';

/** Room below the focused field, for its hint or error. */
const FIELD_CLEARANCE = 32;

/** The scrolling body of a sheet. It keeps the focused field visible while the keyboard shrinks it. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function scrollToFocusedField(event: LayoutChangeEvent) {
    // Android's scroll view does this by itself when it is resized.
    if (Platform.OS !== 'ios' || !content.current) return;
    const visibleHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const offset = top + height + FIELD_CLEARANCE - visibleHeight;
        if (offset > 0)
          scrollView.current?.scrollTo({
            y: Math.min(offset, top),
            animated: false,
          });
      }
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={content} className="gap-3 px-4 py-2">
        {children}
      </View>
    </ScrollView>
  );
}
