import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import type { IconName } from '@/lib/theme/icons';

export interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends DialogOptions {
  resolveDialog(isConfirmed: boolean): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({
  dialog: null,
}));

/** Shows the dialog and resolves to whether the keeper confirmed. */
export function askConfirmation(options: DialogOptions): Promise<boolean> {
  useDialogStore.getState().dialog?.resolveDialog(false);
  return new Promise((resolve) => {
    function resolveDialog(isConfirmed: boolean) {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...options, resolveDialog } });
  });
}

/** Shows the destructive dialog, whose button says "Delete" unless `confirmLabel` is given. */
export function askDeleteConfirmation(
  options: Pick<DialogOptions, 'title' | 'message'> & Partial<DialogOptions>
): Promise<boolean> {
  return askConfirmation({
    icon: 'trash-can-outline',
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
    ...options,
  });
}
