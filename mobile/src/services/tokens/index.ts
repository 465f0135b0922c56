import * as SecureStore from 'expo-secure-store';
import { tokenKey, type TokenStore } from './types';

// Readable while a locked phone finishes a sync, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  get: (userId) => SecureStore.getItemAsync(tokenKey(userId), OPTIONS),
  set: (userId, token) => SecureStore.setItemAsync(tokenKey(userId), token, OPTIONS),
  remove: (userId) => SecureStore.deleteItemAsync(tokenKey(userId), OPTIONS),
};
