import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../tokens';

// Sync can run while listening with the screen locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: (name) => SecureStore.getItemAsync(`token.${name}`, options),
  setToken: (name, token) => SecureStore.setItemAsync(`token.${name}`, token, options),
  deleteToken: (name) => SecureStore.deleteItemAsync(`token.${name}`, options),
};
