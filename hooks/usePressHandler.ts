import { useRef, useState } from 'react';
import { showErrorToast } from '@/lib/store/toast';

export type PressHandler = () => unknown;

/** Ignores presses while the promise of `onPress` is pending, and shows its rejection as a toast. */
export function usePressHandler(onPress: PressHandler | undefined) {
  const [isPending, setIsPending] = useState(false);
  // State changes after the render, which is too late for a second tap in the same frame.
  const isRunning = useRef(false);

  function handlePress(): void {
    if (isRunning.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    result.catch(showErrorToast).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { handlePress, isPending };
}
