import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  connected = false;
  onAny = (listener) => this.on('*', listener);
  connect = jest.fn(() => this);
  disconnect = () => this;
}

let latestSocket;

/** Stands in for socket.io-client's `io`. The socket stays closed until a test opens it. */
export function io() {
  latestSocket = new FakeSocket();
  return latestSocket;
}

export function getLatestSocket() {
  return latestSocket;
}

export function setSocketConnected(isConnected) {
  latestSocket.connected = isConnected;
  latestSocket.emit(isConnected ? 'connect' : 'disconnect', 'transport close');
}

export function emitSocketEvent(name, payload) {
  latestSocket.emit('*', name, payload);
}
