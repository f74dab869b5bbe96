import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getServices } from '@/lib/services/registry';

/** Asks for the camera, and checks again on return from the phone's settings. Null while asking. */
export function useCameraPermission(): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const { qrCamera } = getServices();
    qrCamera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void qrCamera.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, []);
  return isGranted;
}
