import { useEffect } from 'react';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { eraseAccount } from '@/lib/session/account';
import { connectAccount, connectAsGuest } from '@/lib/session/connection';
import { useSessionStore } from '@/lib/store/session';
import { showErrorToast } from '@/lib/store/toast';

/** Keeps the connection open, and leads a keeper whose token was refused to Sign-in. */
export function useAccountLifecycle(): void {
  const token = useSessionStore((state) => state.token);
  const refusalCode = useSessionStore((state) => state.refusalCode);

  useEffect(() => (token ? connectAccount(token) : connectAsGuest()), [token]);

  useEffect(() => {
    if (refusalCode === 'accountDeleted') eraseAccount().catch(showErrorToast);
    else if (refusalCode) navigationRef.navigate('SignIn');
  }, [refusalCode]);

  // The open screens belong to the account that has just left.
  useEffect(
    () =>
      useSessionStore.subscribe(({ profile }, previous) => {
        if (previous.profile && !profile)
          navigationRef.reset({ routes: [{ name: 'Tabs' }] });
      }),
    []
  );
}
