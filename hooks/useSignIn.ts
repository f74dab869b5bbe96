import { useMutation } from '@tanstack/react-query';
import {
  requestSignInCode,
  verifySignInCode,
} from '@/lib/api/services/accounts';
import { startSession } from '@/lib/session/account';
import { useSettingsStore } from '@/lib/store/settings';

const getLanguage = () => useSettingsStore.getState().preferences.language;

export function useRequestSignInCode() {
  return useMutation({
    mutationFn: (email: string) =>
      requestSignInCode({ email, language: getLanguage() }),
  });
}

export function useVerifySignInCode(email: string) {
  return useMutation({
    mutationFn: async (code: string) =>
      startSession(
        await verifySignInCode({ email, code, language: getLanguage() })
      ),
  });
}
