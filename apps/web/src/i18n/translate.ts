import { I18n } from 'i18n-js';
import { AREAS } from './catalogue';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

type Leaves<Node> = Node extends string | { one: string; other: string }
  ? ''
  : { [Key in keyof Node & string]: `.${Key}${Leaves<Node[Key]>}` }[keyof Node & string];
export type TextKey = {
  [Area in keyof typeof AREAS]: `${Area}${Leaves<(typeof AREAS)[Area]['en']>}`;
}[keyof typeof AREAS];
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export function createTranslator(language: Language, region: string): Translate {
  const texts = Object.fromEntries(Object.entries(AREAS).map(([name, area]) => [name, area[language]]));
  const i18n = new I18n({ [language]: texts }, { locale: language });
  const numbers = new Intl.NumberFormat(region, { maximumFractionDigits: 6 });
  // One pass, so that a description which holds "%{count}" stays as it was typed.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? numbers.format(value) : String(value);
    });
  return (key, values) => i18n.t(key, values);
}
