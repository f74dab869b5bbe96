import { create } from 'zustand';

interface ConnectionState {
  /** When the server last became unreachable, or null while it answers. */
  offlineSince: Date | null;
  isSocketConnected: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  offlineSince: null,
  isSocketConnected: false,
}));

export function setOnline(isOnline: boolean): void {
  const wasOnline = useConnectionStore.getState().offlineSince === null;
  if (isOnline === wasOnline) return;
  useConnectionStore.setState({ offlineSince: isOnline ? null : new Date() });
}
