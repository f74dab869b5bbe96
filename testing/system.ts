/** Events that the phone's system sends to the app. */
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { flushUpdates } from './renderApp';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await flushUpdates();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}
