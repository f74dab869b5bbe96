import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { getServices } from '@/lib/services/registry';

/** Opens the screen that a tapped notification links to. */
export function useNotificationTaps(): void {
  const linkTo = useLinkTo();
  useEffect(() => {
    const { notifications, reportError } = getServices();
    return notifications.subscribeToTaps((link) => {
      try {
        linkTo(`/${link}`);
      } catch (error) {
        // A newer server can link to a screen that this version lacks.
        reportError(error);
      }
    });
  }, [linkTo]);
}
