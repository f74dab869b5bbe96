import { io } from 'socket.io-client';
import { getServices } from '@/lib/services/registry';
import { setOnline, useConnectionStore } from '@/lib/store/connection';
import { refuseToken } from '@/lib/store/session';
import type { Schemas } from './types';

export type SocketEvents = Schemas['SocketEvents'];
type Listener = (eventName: string, payload: unknown) => void;

const MAX_RECONNECT_DELAY_MS = 15_000;
const HANDSHAKE_RETRY_INTERVAL_MS = 30_000;
const listeners = new Set<Listener>();

/** Calls `handler` for each `eventName`, across reconnections. Returns the unsubscriber. */
export function subscribeToSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  handler: (payload: SocketEvents[Name]) => void
): () => void {
  const listener: Listener = (name, payload) => {
    if (name === eventName) handler(payload as SocketEvents[Name]);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function openSocket(token: string, onConnect: () => void) {
  const socket = io(getServices().apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  socket.onAny((name: string, payload: unknown) =>
    listeners.forEach((listener) => listener(name, payload))
  );
  socket.on('connect', () => {
    useConnectionStore.setState({ isSocketConnected: true });
    setOnline(true);
    onConnect();
  });
  socket.on('disconnect', (reason) => {
    useConnectionStore.setState({ isSocketConnected: false });
    // The server closes the sockets of a revoked token. A new handshake says why.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'invalidToken' || message === 'accountDeleted')
      refuseToken(token, message);
  });

  /** Skips the rest of the reconnection delay. */
  function connectNow(): void {
    if (!socket.connected) socket.disconnect().connect();
  }

  // Socket.IO retries a lost transport, but not a handshake that the server refuses or never
  // answers, as it does while its database is down.
  const retryTimer = setInterval(connectNow, HANDSHAKE_RETRY_INTERVAL_MS);

  function closeSocket(): void {
    clearInterval(retryTimer);
    socket.disconnect();
  }

  return { connectNow, closeSocket };
}
