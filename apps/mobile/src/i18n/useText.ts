import { useLanguageStore } from './languageStore';

export type { Translate } from './translate';

export const useText = () => useLanguageStore((state) => state.t);
