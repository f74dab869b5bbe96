import { useEffect, useState } from 'react';
import { getServices } from '@/lib/services/registry';
import { useOnForeground } from './useOnForeground';

/** Asks for the camera, and checks again on return from the phone's settings. Null while asking. */
export function useCameraPermission(): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const { qrCamera } = getServices();
  useEffect(() => {
    qrCamera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [qrCamera]);
  useOnForeground(() => void qrCamera.hasPermission().then(setIsGranted));
  return isGranted;
}
