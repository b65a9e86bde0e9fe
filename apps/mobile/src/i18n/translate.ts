import { I18n } from 'i18n-js';
import { catalogue } from './catalogue';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

type Message = string | { one: string; other: string };
type Paths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${Paths<Node[Key]>}`;
}[keyof Node & string];

type TextKey = Paths<{ [Area in keyof typeof catalogue]: (typeof catalogue)[Area]['en'] }>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const textsIn = (language: Language) =>
  Object.fromEntries(Object.entries(catalogue).map(([area, texts]) => [area, texts[language]]));

export function createTranslate(language: Language, formatNumber: (value: number) => string): Translate {
  const i18n = new I18n({ [language]: textsIn(language) }, { locale: language });
  // One pass, so that a user's text is never read as a placeholder, with numbers as the region writes them.
  i18n.interpolate = (_, message, values) =>
    message.replace(i18n.placeholder, (_match, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? formatNumber(value) : String(value);
    });
  return (key, values) => i18n.t(key, values);
}
