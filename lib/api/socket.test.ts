import { setServices } from '@/lib/services/registry';
import { createFakeServices } from '@/testing/fakeServices';
import { getLatestSocket, setSocketConnected } from '@/testing/fakeSocket';
import { openSocket } from './socket';

let connection;

beforeEach(() => {
  jest.useFakeTimers();
  setServices(createFakeServices());
  connection = openSocket('token', jest.fn());
});

afterEach(() => {
  connection.closeSocket();
  jest.useRealTimers();
});

test('a handshake without an answer is started again', () => {
  jest.runOnlyPendingTimers();

  expect(getLatestSocket().connect).toHaveBeenCalledTimes(1);
});

test('a connected socket is left open', () => {
  setSocketConnected(true);

  jest.runOnlyPendingTimers();

  expect(getLatestSocket().connect).not.toHaveBeenCalled();
});

test('a closed socket stays closed', () => {
  connection.closeSocket();

  jest.runOnlyPendingTimers();

  expect(getLatestSocket().connect).not.toHaveBeenCalled();
});
