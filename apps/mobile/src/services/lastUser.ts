import { user } from '@progress/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const KEY = 'last-user';

const lastUser = z.object({
  server: z.string(),
  user: user.nullable(),
  /** False with a user: the server asked for the password again, and their work is still here. */
  signedIn: z.boolean(),
});
type LastUser = z.infer<typeof lastUser>;

export async function readLastUser(): Promise<LastUser | null> {
  return lastUser.safeParse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null')).data ?? null;
}

export const writeLastUser = (value: LastUser): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(value));
