import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'authToken';

/** An upload can follow a workout that ends with the phone locked, so the token stays readable. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export type TokenStorage = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export function createTokenStorage(): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
    setToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  };
}
