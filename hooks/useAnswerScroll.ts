import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const TOP_MARGIN = 12;

/**
 * Scrolls a conversation to its last question when `isAnswered`, so that a long answer is read from
 * its start, and otherwise to its end.
 */
export function useAnswerScroll(isAnswered: boolean) {
  const ref = useRef<ScrollView>(null);
  const lastQuestionY = useRef(0);

  function scrollToLatest() {
    const y = lastQuestionY.current - TOP_MARGIN;
    if (isAnswered) ref.current?.scrollTo({ y, animated: false });
    else ref.current?.scrollToEnd({ animated: false });
  }

  function recordQuestionLayout({ nativeEvent }: LayoutChangeEvent) {
    lastQuestionY.current = Math.max(
      lastQuestionY.current,
      nativeEvent.layout.y
    );
    scrollToLatest();
  }

  return {
    scrollProps: {
      ref,
      onContentSizeChange: scrollToLatest,
      onLayout: scrollToLatest,
    },
    recordQuestionLayout,
  };
}
