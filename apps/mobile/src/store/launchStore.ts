import Feather from '@expo/vector-icons/Feather';
import { create } from 'zustand';
import { useLanguageStore } from '@/i18n/languageStore';
import { claimStorage } from '@/services/appLaunch';
import type { LaunchObstacle } from '@/types/launch';
import { useAccountStore } from './accountStore';

export const useLaunchStore = create<{ obstacle: LaunchObstacle | null }>(() => ({ obstacle: null }));

const show = (obstacle: LaunchObstacle | null) => useLaunchStore.setState({ obstacle });

/** Brings back the language and the last user, from the phone alone. */
export async function launch(): Promise<void> {
  // The app is usable in the phone's language, and icons load again on their own.
  const looks = Promise.allSettled([useLanguageStore.getState().restore(), Feather.loadFont()]);
  try {
    await Promise.all([claimStorage(show), looks]);
    show(null);
    await useAccountStore.getState().restore();
  } catch {
    show('failed');
  }
}
