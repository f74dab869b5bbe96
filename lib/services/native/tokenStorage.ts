import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/lib/services/types';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
