import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ApiError } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import { getServices } from '@/lib/services/registry';

export function showToast(
  message: string,
  type: 'success' | 'error' | 'info' = 'success'
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows `error` in the keeper's words. A 401 and a 402 open a screen of their own instead. */
export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().reportError(error);
  else if (error.status === 401 || error.status === 402) return;
  showToast(translateError(error), 'error');
}
