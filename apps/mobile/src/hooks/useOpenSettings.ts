import { useText } from '@/i18n/useText';
import { openSystemSettings, type SettingsPage } from '@/services/systemSettings';
import { showNotice } from '@/store/feedbackStore';

const PAGES: Partial<Record<string, SettingsPage>> = { denied: 'app', approximate: 'app', off: 'location' };

/** The "Open settings" action for a refusal, where the system's settings are what fixes it. */
export function useOpenSettings(refusal: string | null) {
  const t = useText();
  const page = refusal && PAGES[refusal];
  if (!page) return undefined;
  const open = async () => {
    if (!(await openSystemSettings(page))) showNotice(t('location.settingsByHand'));
  };
  return { label: t('location.openSettings'), onPress: () => void open() };
}
