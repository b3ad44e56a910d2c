import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for the background fetch.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options);
export const writeSecret = (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options);
export const removeSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options);
