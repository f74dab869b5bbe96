import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { setServices } from '@/lib/services/registry';
import { createFakeServices } from '@/testing/fakeServices';
import { pressButton } from '@/testing/renderApp';

// These throw on import without a phone.
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

test('the production entry shows the Ponds tab to a guest', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.ikemori.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@/index');
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);

  expect(await screen.findByText('Add your first pond')).toBeOnTheScreen();
});

test('a render error is reported and offers a way back', async () => {
  const services = createFakeServices();
  setServices(services);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return null;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  );

  isBroken = false;
  await pressButton('Back to your ponds');

  expect(services.reportError).toHaveBeenCalled();
  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
});
