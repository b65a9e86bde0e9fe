import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeSecret = (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, OPTIONS);
export const clearSecret = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
