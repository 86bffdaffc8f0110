import { getNumberFormat } from './intlCache';
import { formatCompactNumber, formatNumber, MINUS_SIGN } from './numbers';

/** The API's limit for one amount, in minor units. */
export const MAX_AMOUNT = 10 ** 12;

export interface MoneyFormat {
  locale: string;
  /** ISO 4217 code. */
  currency: string;
  /** Digits of the minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
  exponent: number;
}

function splitAmount(amount: number, exponent: number): { major: number; minor: number } {
  const minorUnitsPerMajor = 10 ** exponent;
  const magnitude = Math.round(Math.abs(amount));
  const minor = magnitude % minorUnitsPerMajor;
  return { major: (magnitude - minor) / minorUnitsPerMajor, minor };
}

function formatMajorUnits(major: number, { locale, currency, exponent }: MoneyFormat): string {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  }).format(major);
}

function replaceLastOccurrence(text: string, search: string, replacement: string): string {
  const index = text.lastIndexOf(search);
  return text.slice(0, index) + replacement + text.slice(index + search.length);
}

/** Puts `numberText` where the locale's currency pattern has its number. */
function applyCurrencyPattern(numberText: string, format: MoneyFormat): string {
  const zeroAmount = formatMajorUnits(0, { ...format, exponent: 0 });
  return replaceLastOccurrence(zeroAmount, formatNumber(0, format.locale), numberText);
}

/**
 * Formats `amount`, in minor units. Intl receives only integers, so no digit is lost to floating
 * point. `NaN`, the value of an invalid money input, gives a dash.
 */
export function formatMoney(amount: number, format: MoneyFormat): string {
  if (!Number.isFinite(amount)) return '—';
  const { major, minor } = splitAmount(amount, format.exponent);
  const text = (amount < 0 ? MINUS_SIGN : '') + formatMajorUnits(major, format);
  if (minor === 0) return text;

  const fractionFormat = getNumberFormat(format.locale, {
    minimumIntegerDigits: format.exponent,
    useGrouping: false,
  });
  return replaceLastOccurrence(text, fractionFormat.format(0), fractionFormat.format(minor));
}

/** Rounds `amount` to three significant digits for a chart axis: "$60k". */
export function formatCompactMoney(amount: number, format: MoneyFormat): string {
  const numberText = formatCompactNumber(Math.abs(amount) / 10 ** format.exponent, format.locale);
  return (amount < 0 ? MINUS_SIGN : '') + applyCurrencyPattern(numberText, format);
}

export function getCurrencySymbol(format: MoneyFormat): string {
  return applyCurrencyPattern('', format).trim();
}

export function getDecimalSeparator(locale: string): ',' | '.' {
  return formatNumber(1.5, locale).includes(',') ? ',' : '.';
}

/** Formats `amount` as editable text, without symbol or grouping: "1234.50". */
export function formatMoneyInput(amount: number, { locale, exponent }: MoneyFormat): string {
  const { major, minor } = splitAmount(amount, exponent);
  const integerText = `${amount < 0 ? '-' : ''}${major}`;
  if (exponent === 0) return integerText;
  return integerText + getDecimalSeparator(locale) + String(minor).padStart(exponent, '0');
}
