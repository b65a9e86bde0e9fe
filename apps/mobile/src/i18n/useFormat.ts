import { useLanguageStore } from './languageStore';

export const useFormat = () => useLanguageStore((state) => state.formats);
