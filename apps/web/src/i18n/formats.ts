import { currencyDecimals, displayPercent, LIMITS, toMajorUnits, type ProgressMode } from '@progress/domain';
import type { Language, Translate } from './translate';

/** Numbers follow the browser's region. Dates do too, with the words of the chosen language. */
export function createFormats(language: Language, region: string, t: Translate) {
  const home = new Intl.Locale(region).maximize();
  const dateLocale = home.language === language ? region : `${language}-${home.region ?? '001'}`;
  // Building a formatter costs far more than using one, and a table uses it thousands of times.
  const built = new Map<string, unknown>();
  function cached<Format>(key: string, build: () => Format): Format {
    if (!built.has(key)) built.set(key, build());
    return built.get(key) as Format;
  }
  const numbers = (key: string, options: Intl.NumberFormatOptions) =>
    cached(key, () => new Intl.NumberFormat(region, options));
  const dates = (key: string, options: Intl.DateTimeFormatOptions) =>
    cached(`${key} ${options.timeZone}`, () => new Intl.DateTimeFormat(dateLocale, options));

  const amounts =
    (kind: string, extraDecimals: number, signDisplay: 'negative' | 'exceptZero') =>
    (minor: number, currency: string) =>
      numbers(`${kind} ${currency}`, {
        style: 'currency',
        currency,
        signDisplay,
        minimumFractionDigits: currencyDecimals(currency),
        maximumFractionDigits: currencyDecimals(currency) + extraDecimals,
      })
        .format(toMajorUnits(minor, currency))
        // An amount too long for its line breaks beside the currency's code, and not among its digits.
        .replace(`${currency}\u00a0`, `${currency} `)
        .replace(`\u00a0${currency}`, ` ${currency}`);

  const number = (value: number) =>
    numbers('number', { maximumFractionDigits: LIMITS.decimalPlaces }).format(value);
  const quantity = (value: number, unit?: string | null) =>
    unit ? `${number(value)}\u00a0${unit}` : number(value);
  const outOfHundred = (value: number) =>
    numbers('percent', { style: 'percent', maximumFractionDigits: 2 }).format(value / 100);

  return {
    /** Amounts are in minor units. */
    money: amounts('money', 0, 'negative'),
    moneyChange: amounts('change', 0, 'exceptZero'),
    /** Keeps fractions of a cent. */
    unitPrice: amounts('price', LIMITS.decimalPlaces, 'negative'),
    number,
    quantity,
    /** Takes progress from 0 to 1. */
    percent: (progress: number, decimals = 1) => outOfHundred(displayPercent(progress, decimals)),
    /** A value in its item's own terms. */
    itemValue: (item: { mode: ProgressMode; unit: string | null }, value: number) => {
      if (item.mode === 'units') return quantity(value, item.unit);
      if (item.mode === 'percent') return outOfHundred(value);
      return value > 0 ? t('terms.done') : t('terms.notDone');
    },
    distance: (metres: number) =>
      metres < 1000 ? quantity(Math.round(metres), 'm') : quantity(Math.round(metres / 100) / 10, 'km'),
    /** A calendar date, such as 2027-01-31, is the same day in every time zone. */
    date: (iso: string, timeZone?: string) =>
      dates('date', { dateStyle: 'medium', timeZone: iso.includes('T') ? timeZone : 'UTC' }).format(
        new Date(iso),
      ),
    dateTime: (iso: string, timeZone?: string) =>
      dates('dateTime', { dateStyle: 'medium', timeStyle: 'short', timeZone }).format(new Date(iso)),
  };
}
export type Formats = ReturnType<typeof createFormats>;
