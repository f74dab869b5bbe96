import { useEffect, useEffectEvent } from 'react';
import { subscribeToSocketEvent, type SocketEvents } from '@/lib/api/socket';
import { useConnectionStore } from '@/lib/store/connection';

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.offlineSince === null);
}

export function useIsSocketConnected(): boolean {
  return useConnectionStore(
    (state) => state.isSocketConnected && state.offlineSince === null
  );
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  handler: (payload: SocketEvents[Name]) => void
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => subscribeToSocketEvent(eventName, (payload) => handleEvent(payload)),
    [eventName]
  );
}
