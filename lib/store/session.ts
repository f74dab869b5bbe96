import { create } from 'zustand';
import type { Profile } from '@/lib/api/types';

interface SessionState {
  /** Null for a guest. It outlives a refused token, so that the keeper's records stay usable. */
  profile: Profile | null;
  token: string | null;
  /** The error code with which the server refused the last token. */
  refusalCode: string | null;
  /** Runs once, after the sign-in that it asked for. */
  afterSignIn: (() => void) | null;
}

export const useSessionStore = create<SessionState>(() => ({
  profile: null,
  token: null,
  refusalCode: null,
  afterSignIn: null,
}));

/** Drops `token` unless a newer sign-in has already replaced it. */
export function refuseToken(token: string | null, refusalCode: string): void {
  if (token !== null && token === useSessionStore.getState().token) {
    useSessionStore.setState({ token: null, refusalCode });
  }
}
