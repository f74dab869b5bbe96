import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@/lib/store/dialog';
import { useSessionStore } from '@/lib/store/session';

/**
 * Asks before the keeper leaves a form with changes. Returns `allowLeaving`, to be called after a
 * save and before navigating away.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await askConfirmation({
      icon: 'pencil-off-outline',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    const hasAccountLeft =
      data.action.type === 'RESET' && !useSessionStore.getState().profile;
    if (isLeavingAllowed.current || hasAccountLeft || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
