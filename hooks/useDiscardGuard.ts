import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/lib/i18n';
import { askConfirmation } from '@/lib/store/dialog';
import { useSessionStore } from '@/lib/store/session';

/** Resolves to whether the keeper gives up what they have typed. */
export function askToDiscard(): Promise<boolean> {
  return askConfirmation({
    icon: 'pencil-off-outline',
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('discard.keep'),
    isDestructive: true,
  });
}

/**
 * Asks before the keeper leaves a form with changes. Returns `allowLeaving`, to be called after a
 * save and before navigating away.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await askToDiscard();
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
