import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@/lib/api/types';
import { useSessionStore } from '@/lib/store/session';

/** The signed-in profile, or null for a guest. */
export function useProfile(): Profile | null {
  return useSessionStore((state) => state.profile);
}

/** Whether requests carry a token: pass it as `enabled` to a query that needs an account. */
export function useHasToken(): boolean {
  return useSessionStore((state) => state.token !== null);
}

/** Returns a function that runs `action` at once for a keeper, and after sign-in for a guest. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (useSessionStore.getState().profile) return action();
    useSessionStore.setState({ afterSignIn: action });
    navigation.navigate('SignIn');
  };
}
