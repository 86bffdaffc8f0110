import { getCurrencySymbol, getDecimalSeparator, type MoneyFormat } from './money';
import { normalizeDigits } from './text';

// Inner groups of two digits are the Indian system: 12,34,567.
const GROUPED_AMOUNT_PATTERNS = {
  '.': /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

// Accepts either separator, because some Android keypads offer only the point in every locale.
const UNGROUPED_AMOUNT_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

function matchAmount(text: string, { locale, exponent }: MoneyFormat): RegExpExecArray | null {
  const groupedMatch = GROUPED_AMOUNT_PATTERNS[getDecimalSeparator(locale)].exec(text);
  const ungroupedMatch = UNGROUPED_AMOUNT_PATTERN.exec(text);
  // On such a keypad, "18.605" is the only way to type three decimals.
  const prefersDecimalPoint = exponent >= 3 && text.includes('.');
  return prefersDecimalPoint ? (ungroupedMatch ?? groupedMatch) : (groupedMatch ?? ungroupedMatch);
}

/**
 * Parses a typed, non-negative amount into minor units. Returns null when `text` is not an amount,
 * has more fraction digits than the currency, or exceeds the safe integer range.
 */
export function parseMoney(text: string, format: MoneyFormat): number | null {
  const numberText = normalizeDigits(text)
    .replace(getCurrencySymbol(format), '')
    .replace(/[\s'’]/g, '');
  const match = matchAmount(numberText, format);
  if (!match) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  if (integerPart + fractionPart === '' || fractionPart.length > format.exponent) return null;

  const amount = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(format.exponent, '0'));
  return Number.isSafeInteger(amount) ? amount : null;
}
