import { useLanguageStore } from './languageStore';

export type { TextKey, Translate } from './translate';

export const useText = () => useLanguageStore((state) => state.t);
