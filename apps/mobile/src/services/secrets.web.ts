import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
const KEY = 'sign-in';

export const readSecret = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const writeSecret = (value: string): Promise<void> => AsyncStorage.setItem(KEY, value);
export const clearSecret = (): Promise<void> => AsyncStorage.removeItem(KEY);
