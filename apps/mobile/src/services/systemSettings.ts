import { Linking, Platform } from 'react-native';

export type SettingsPage = 'app' | 'location';

/** Resolves to whether the page opened. Only Android lets an app open the phone-wide location switch. */
export function openSystemSettings(page: SettingsPage): Promise<boolean> {
  const opening =
    page === 'location' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  return opening.then(
    () => true,
    () => false,
  );
}
