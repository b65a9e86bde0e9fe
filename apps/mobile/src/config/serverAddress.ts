import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function defaultServerAddress(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string' && configured) return configured;
  return Platform.OS === 'web' ? window.location.origin : '';
}

/** Release builds of Android and iOS refuse plain HTTP. */
export const allowsPlainHttp = (): boolean => __DEV__ || Platform.OS === 'web';
