import * as SecureStore from 'expo-secure-store';

/** Readable while the phone is locked, so that work in flight can finish, and never part of a backup. */
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  get: (key: string) => SecureStore.getItemAsync(key, THIS_DEVICE),
  set: (key: string, value: string) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  remove: (key: string) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
