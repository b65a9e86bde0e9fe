import { getUptimeAsync } from 'expo-device';

/** Milliseconds since the phone was switched on. It goes on when the app ends, and no setting moves it. */
export const readUptimeMs = (): Promise<number> => getUptimeAsync();
