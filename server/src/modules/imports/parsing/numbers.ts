import type { DecimalSeparator } from '../schemas.ts';

const MAX_NUMBER_LENGTH = 40;
const CURRENCY = String.raw`[A-Z]{0,2}\p{Sc}|\p{L}{1,3}\.?`;
const CELL_PATTERN = new RegExp(
  String.raw`^(?<prefix>${CURRENCY})? ?(?<number>[+-]?[\d.,](?:[\d.,'’ ]*[\d.,])?(?:[eE][+-]?\d{1,2})?) ?(?<suffix>${CURRENCY})?$`,
  'u',
);

/** Groups have three digits. As in India, those before the last may have two. */
function buildNumberPattern(decimalMark: string, groupMark: string): RegExp {
  const separator = `[${groupMark}'’ ]`;
  const whole = String.raw`\d*|[1-9]\d{0,2}(?:${separator}\d{2,3})*${separator}\d{3}`;
  return new RegExp(
    String.raw`^(?<sign>[+-]?)(?=[${decimalMark}]?\d)(?<whole>${whole})(?:[${decimalMark}](?<fraction>\d*))?(?:[eE](?<power>[+-]?\d+))?$`,
  );
}

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: buildNumberPattern('.', ','),
  comma: buildNumberPattern(',', '.'),
};

/** The value is `digits × 10^power`. */
export interface Decimal {
  digits: bigint;
  power: number;
  /** The symbol or code beside the number, if there is one. */
  currency: string | undefined;
}

export function parseDecimal(text: string, separator: DecimalSeparator): Decimal | undefined {
  if (text.length > MAX_NUMBER_LENGTH) return undefined;
  // Exports put an apostrophe before a negative number, against formula injection.
  const cell = CELL_PATTERN.exec(text.normalize('NFKC').replace(/^'/, ''))?.groups;
  const parts = NUMBER_PATTERNS[separator].exec(cell?.number ?? '')?.groups;
  if (!cell || !parts) return undefined;

  const { sign = '', whole = '', fraction = '', power = '0' } = parts;
  return {
    digits: BigInt(sign + whole.replaceAll(/\D/g, '') + fraction),
    power: Number(power) - fraction.length,
    currency: cell.suffix ?? cell.prefix,
  };
}

/** Returns `decimal × 10^exponent`, or undefined if that is not an integer. */
export function scaleToInteger({ digits, power }: Decimal, exponent: number): number | undefined {
  const shift = power + exponent;
  const factor = 10n ** BigInt(Math.abs(shift));
  if (shift >= 0) return Number(digits * factor);
  return digits % factor === 0n ? Number(digits / factor) : undefined;
}

/** Returns the spellings of a currency beside an amount, in upper case: CAD, CA$ and $. */
export function listCurrencySpellings(currency: string): string[] {
  return (['code', 'symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
    new Intl.NumberFormat('en-001', { style: 'currency', currency, currencyDisplay })
      .formatToParts(0)
      .filter(({ type }) => type === 'currency')
      .map(({ value }) => value.normalize('NFKC').toUpperCase()),
  );
}
