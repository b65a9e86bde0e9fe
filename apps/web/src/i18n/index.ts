import { useSyncExternalStore } from 'react';
import { createFormats } from './formats';
import { createTranslator, LANGUAGES, type Language } from './translate';

const STORAGE_KEY = 'office.language';
const listeners = new Set<() => void>();

function speak(language: Language) {
  document.documentElement.lang = language;
  const t = createTranslator(language, navigator.language);
  return { language, t, format: createFormats(language, navigator.language, t) };
}

const wanted = [localStorage.getItem(STORAGE_KEY) ?? '', ...navigator.languages];
let current = speak(
  wanted.flatMap((tag) => LANGUAGES.filter((language) => tag.split('-')[0] === language))[0] ?? 'en',
);

export function chooseLanguage(language: Language) {
  localStorage.setItem(STORAGE_KEY, language);
  current = speak(language);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const useLocale = () => useSyncExternalStore(subscribe, () => current);
export const useLanguage = () => useLocale().language;
export const useText = () => useLocale().t;
export const useFormat = () => useLocale().format;
