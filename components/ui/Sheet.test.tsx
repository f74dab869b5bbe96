import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView, TextInput } from 'react-native';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { renderDetail } from '@/testing/koi';
import { pressButton } from '@/testing/renderApp';
import { Dialog } from './Dialog';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

test('a sheet closes when another screen opens', async () => {
  await renderDetail();
  await pressButton('More actions');

  await act(async () => navigationRef.navigate('Units'));

  expect(screen.UNSAFE_queryByType(Overlay)).toBeNull();
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])(
  'after "%s", a sheet with changes has closed %i times',
  async (answer, closeCount) => {
    const onClose = jest.fn();
    render(
      <>
        <Sheet isOpen hasChanges title="Report" onClose={onClose} />
        <Dialog />
      </>
    );

    await pressButton('Close');
    await pressButton(answer);

    expect(onClose).toHaveBeenCalledTimes(closeCount);
  }
);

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
