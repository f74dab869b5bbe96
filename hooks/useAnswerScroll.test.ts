import { renderHook } from '@testing-library/react-native';
import { useAnswerScroll } from './useAnswerScroll';

function layOutQuestions(isAnswered, questionYs) {
  const scrollView = { scrollTo: jest.fn(), scrollToEnd: jest.fn() };
  const { result } = renderHook(() => useAnswerScroll(isAnswered));
  result.current.scrollProps.ref.current = scrollView;
  for (const y of questionYs)
    result.current.recordQuestionLayout({ nativeEvent: { layout: { y } } });
  return scrollView;
}

test('an answered conversation scrolls to its last question, in any layout order', () => {
  const scrollView = layOutQuestions(true, [412, 12]);

  expect(scrollView.scrollTo).toHaveBeenLastCalledWith({
    y: 400,
    animated: false,
  });
});

test('an unanswered conversation scrolls to its end', () => {
  const scrollView = layOutQuestions(false, [412]);

  expect(scrollView.scrollToEnd).toHaveBeenCalled();
});
