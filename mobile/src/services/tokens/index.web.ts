import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenKey, type TokenStore } from './types';

/** A browser has no keychain. The server's content security policy keeps others' scripts out. */
export const tokens: TokenStore = {
  get: (userId) => AsyncStorage.getItem(tokenKey(userId)),
  set: (userId, token) => AsyncStorage.setItem(tokenKey(userId), token),
  remove: (userId) => AsyncStorage.removeItem(tokenKey(userId)),
};
