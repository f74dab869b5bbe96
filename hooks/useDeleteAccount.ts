import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/lib/api/errors';
import { deleteAccount } from '@/lib/api/services/accountData';
import { askConfirmation } from '@/lib/store/dialog';
import { refuseToken, useSessionStore } from '@/lib/store/session';
import { showToast } from '@/lib/store/toast';

/** Returns a function that asks for confirmation, then deletes the account. */
export function useDeleteAccount(email: string): () => Promise<void> {
  const { t } = useTranslation('data');
  return async () => {
    const isConfirmed = await askConfirmation({
      icon: 'account-remove-outline',
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { token } = useSessionStore.getState();
    await deleteAccount().catch((error: unknown) => {
      // The response to an earlier attempt was lost.
      if (!hasErrorCode(error, 'accountDeleted')) throw error;
    });
    // The closing socket reports the same refusal. Whichever comes first erases the phone's copy.
    refuseToken(token, 'accountDeleted');
    showToast(t('deletion.done'));
  };
}
