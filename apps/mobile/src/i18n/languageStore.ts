import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createFormats, type Formats } from './formats';
import { createTranslate, LANGUAGES, type Language, type Translate } from './translate';

const STORAGE_NAME = 'language';

interface LanguageState {
  language: Language;
  t: Translate;
  formats: Formats;
  choose: (language: Language) => void;
  /** Applies the language chosen on an earlier run. */
  restore: () => Promise<void>;
}

const asLanguage = (code: string | null) => LANGUAGES.find((language) => language === code);

function speaking(language: Language) {
  const formats = createFormats(language, getLocales()[0]);
  return { language, formats, t: createTranslate(language, formats.quantity) };
}

const phoneLanguage = getLocales()
  .map(({ languageCode }) => asLanguage(languageCode))
  .find(Boolean);

export const useLanguageStore = create<LanguageState>((set) => ({
  ...speaking(phoneLanguage ?? 'en'),
  choose(language) {
    set(speaking(language));
    void AsyncStorage.setItem(STORAGE_NAME, language);
  },
  async restore() {
    const chosen = asLanguage(await AsyncStorage.getItem(STORAGE_NAME));
    if (chosen) set(speaking(chosen));
  },
}));
