import { act, render, screen, within } from '@testing-library/react-native';
import { showToast } from '@/lib/store/toast';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

function Root({ hasOverlay }) {
  return (
    <>
      <ToastHost />
      {hasOverlay && <Overlay onClose={jest.fn()} />}
    </>
  );
}

function showToastOverOverlay() {
  render(<Root hasOverlay />);
  act(() => showToast('Saved'));
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a toast appears above an open overlay', () => {
  showToastOverOverlay();

  expect(
    within(screen.UNSAFE_getByType(Overlay)).getByText('Saved')
  ).toBeOnTheScreen();
});

test('a toast outlasts the overlay in which it appeared', () => {
  showToastOverOverlay();

  screen.rerender(<Root />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an earlier toast does not cover an overlay that opens', () => {
  render(<Root />);
  act(() => showToast('Saved'));

  screen.rerender(<Root hasOverlay />);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('an expired toast does not return when the overlay closes', () => {
  showToastOverOverlay();
  act(() => jest.advanceTimersByTime(3000));

  screen.rerender(<Root />);

  expect(screen.queryByText('Saved')).toBeNull();
});
