import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Profile } from '@/lib/api/types';
import { exportAccount } from '@/lib/export/exportAccount';

/** Leaving the screen cancels a running export. */
export function useDataExport(profile: Profile) {
  const [progress, setProgress] = useState<{
    done: number;
    total: number;
  } | null>(null);
  const controller = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn() {
      controller.current = new AbortController();
      setProgress(null);
      return exportAccount(profile, {
        signal: controller.current.signal,
        onProgress: (done, total) => setProgress({ done, total }),
      });
    },
  });
  useEffect(() => () => controller.current?.abort(), []);

  function cancelExport() {
    controller.current?.abort();
    mutation.reset();
  }

  return {
    progress,
    result: mutation.data,
    isRunning: mutation.isPending,
    hasFailed: mutation.isError,
    startExport: () => mutation.mutate(),
    cancelExport,
  };
}
