import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView, TextInput } from 'react-native';
import '@/lib/i18n';
import { Sheet } from './Sheet';

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  test("a list in a sheet scrolls when the sheet is in another list's header", () => {
    const emptyList = { data: [], renderItem: () => null };
    render(
      <FlatList
        {...emptyList}
        ListHeaderComponent={
          <Sheet isOpen isScrollable={false} onClose={jest.fn()}>
            <FlatList {...emptyList} testID="options" />
          </Sheet>
        }
      />
    );

    expect(screen.getByTestId('options').type).toBe('RCTScrollView');
  });

  test('a sheet that the keyboard shrinks scrolls to its focused field', () => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 50),
    });
    render(
      <Sheet isOpen onClose={jest.fn()}>
        <TextInput />
      </Sheet>
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
      y: 282,
      animated: false,
    });
  });
});
