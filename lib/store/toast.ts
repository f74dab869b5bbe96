import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { ApiError } from '@/lib/api/errors';
import { translateError } from '@/lib/i18n/errorMessages';
import { getServices } from '@/lib/services/registry';

type ToastType = 'success' | 'error' | 'info';

interface ToastState {
  toast: { message: string; type: ToastType } | null;
  /** The mounted `ToastHost`s, topmost last. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  hostIds: [],
}));

/** Makes `hostId` the host of later toasts, and hides the current one. Returns the function that removes it. */
export function addToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({
    toast: null,
    hostIds: [...hostIds, hostId],
  }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}

export function clearToast(): void {
  useToastStore.setState({ toast: null });
}

export function showToast(message: string, type: ToastType = 'success'): void {
  useToastStore.setState({ toast: { message, type } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows `error` in the keeper's words. A 401 and a 402 open a screen of their own instead. */
export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().reportError(error);
  else if (error.status === 401 || error.status === 402) return;
  showToast(translateError(error), 'error');
}
