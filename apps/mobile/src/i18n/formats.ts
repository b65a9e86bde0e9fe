import { currencyDecimals, displayPercent, LIMITS, type ProgressMode } from '@progress/domain';
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { I18n } from 'i18n-js';
import { createTranslate, type Language } from './translate';

/** The phone's region, which decides how numbers look whatever the app's language. */
interface Region {
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

const numbers = new I18n();
const NO_BREAK = '\u00a0';

/** As text, since a float would lose the last cent of the largest amounts. */
const majorUnits = (minor: number, currency: string) => `${minor}e-${currencyDecimals(currency)}`;

export function createFormats(language: Language, region: Region) {
  const separator = region.decimalSeparator ?? '.';
  const delimiter = region.digitGroupingSeparator ?? '';
  // Xiaomi phones report a free-form setting here, and Intl throws on what is not a region.
  const regionCode = region.regionCode?.match(/^([A-Z]{2}|\d{3})$/)?.[0] ?? 'US';
  const locale = { es, en: regionCode === 'US' ? enUS : enGB }[language];

  const fixed = (value: number | string, precision: number, stripInsignificantZeros = false) =>
    numbers.numberToRounded(value, { precision, separator, delimiter, stripInsignificantZeros });
  const trimmed = (value: number | string, precision: number) => fixed(value, precision, true);
  const quantity = (value: number, unit?: string | null) =>
    trimmed(value, LIMITS.decimalPlaces) + (unit ? NO_BREAK + unit : '');
  const t = createTranslate(language, quantity);

  // Hermes lacks formatToParts on iOS, so a formatted 1 shows where the symbol goes.
  const moneyPatterns = new Map<string, string>();
  function withSymbol(digits: string, currency: string) {
    const pattern =
      moneyPatterns.get(currency) ??
      new Intl.NumberFormat(`${language}-${regionCode}`, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }).format(1);
    moneyPatterns.set(currency, pattern);
    return pattern.replace('1', digits);
  }

  function money(minor: number, currency: string) {
    const digits = fixed(majorUnits(Math.abs(minor), currency), currencyDecimals(currency));
    return (minor < 0 ? '-' : '') + withSymbol(digits, currency);
  }

  return {
    decimalMark: separator,
    money,
    quantity,
    /** Keeps the fractions of a cent that a unit price may have. */
    unitPrice: (minor: number, currency: string) =>
      Number.isInteger(minor)
        ? money(minor, currency)
        : withSymbol(
            trimmed(majorUnits(minor, currency), LIMITS.decimalPlaces + currencyDecimals(currency)),
            currency,
          ),
    percent: (progress: number, decimals = 0) => `${trimmed(displayPercent(progress, decimals), decimals)}%`,
    /** A value in its item's own terms. */
    itemValue({ mode, unit }: { mode: ProgressMode; unit: string | null }, value: number) {
      if (mode === 'binary') return t(value > 0 ? 'common.done' : 'common.notDone');
      return mode === 'percent' ? `${quantity(value)}%` : quantity(value, unit);
    },
    distance: (metres: number) =>
      metres < 1000 ? `${fixed(metres, 0)}${NO_BREAK}m` : `${trimmed(metres / 1000, 1)}${NO_BREAK}km`,
    bytes: (bytes: number) =>
      bytes < 1e6 ? `${fixed(bytes / 1e3, 0)}${NO_BREAK}KB` : `${trimmed(bytes / 1e6, 1)}${NO_BREAK}MB`,
    date: (instant: string) => format(instant, 'PP', { locale }),
    dateTime: (instant: string) => format(instant, 'PPp', { locale }),
    ago: (instant: string) => formatDistanceToNow(instant, { locale, addSuffix: true }),
  };
}

export type Formats = ReturnType<typeof createFormats>;
