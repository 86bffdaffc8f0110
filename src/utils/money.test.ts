import { formatCompactMoney, formatMoney, formatMoneyInput } from './money';
import { parseMoney } from './parseMoney';

const dollars = { locale: 'en-US', currency: 'USD', exponent: 2 };
const euros = { locale: 'de-DE', currency: 'EUR', exponent: 2 };
const dinars = { locale: 'en-US', currency: 'KWD', exponent: 3 };
const yen = { locale: 'en-US', currency: 'JPY', exponent: 0 };

describe('formatMoney', () => {
  test.each([
    [0, '$0.00', dollars],
    [5, '$0.05', dollars],
    [-5, '−$0.05', dollars],
    [100_000_001, '$1,000,000.01', dollars],
    [999_999_999_999_999, '$9,999,999,999,999.99', dollars],
    [Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91', dollars],
    [123_456, '1.234,56\u00A0€', euros],
    [18_600, 'KWD\u00A018.600', dinars],
    [1667, '¥1,667', yen],
  ])('formats %d minor units as %s', (amount, expectedText, format) => {
    expect(formatMoney(amount, format)).toBe(expectedText);
  });

  test("uses the given exponent where Intl's default differs", () => {
    expect(formatMoney(1500, { ...dinars, currency: 'IQD' })).toBe('IQD\u00A01.500');
  });

  test('writes the fraction in the digits of the locale', () => {
    expect(formatMoney(18_605, { ...dinars, locale: 'ar-KW' })).toContain('١٨٫٦٠٥');
  });

  test('omits the sign of negative zero', () => {
    expect(formatMoney(-0, dollars)).toBe('$0.00');
  });

  test('formats NaN as a dash', () => {
    expect(formatMoney(NaN, dollars)).toBe('—');
  });
});

describe('formatCompactMoney', () => {
  test.each([
    [0, '$0', dollars],
    [6_000_000, '$60k', dollars],
    [125_000, '$1.25k', dollars],
    [99_999_900, '$1M', dollars],
    [-400_000, '−$4k', dollars],
    [150_000, '1,5k\u00A0€', euros],
    [2000, '¥2k', yen],
  ])('formats %d minor units as %s', (amount, expectedText, format) => {
    expect(formatCompactMoney(amount, format)).toBe(expectedText);
  });
});

describe('parseMoney', () => {
  test.each([
    ['19.99', 1999, dollars],
    ['18.60', 18_600, dinars],
    ['18.605', 18_605, { ...dinars, locale: 'fr-TN' }],
    ['1.234,5', 1_234_500, { ...dinars, locale: 'de-DE' }],
    ['1,234', 1_234_000, dinars],
    ['123,00', 12_300, euros],
    ['1.234,56', 123_456, euros],
    ['1.234', 123_400, euros],
    ['19.99', 1999, euros],
    ['1,234', 123_400, dollars],
    ['12,34,567.89', 123_456_789, dollars],
    [' $1,234.5 ', 123_450, dollars],
    ['.5', 50, dollars],
    ['7.', 700, dollars],
    ['1 234,56', 123_456, { ...euros, locale: 'fr-FR' }],
    ['1’234.50', 123_450, { ...euros, locale: 'de-CH' }],
    ['١٨٫٦', 18_600, { ...dinars, locale: 'ar-KW' }],
    ['1,667', 1667, yen],
  ])('parses "%s" as %d minor units', (text, expectedAmount, format) => {
    expect(parseMoney(text, format)).toBe(expectedAmount);
  });

  test.each([
    '',
    '.',
    'abc',
    '-5',
    '1e3',
    '1.234',
    '1.2.3',
    '1,23.45',
    '1.234,56',
    '€5',
    '9'.repeat(17),
  ])('rejects "%s" as dollars on an English phone', (text) => {
    expect(parseMoney(text, dollars)).toBeNull();
  });

  test('rejects a fraction in a currency without a minor unit', () => {
    expect(parseMoney('10.5', yen)).toBeNull();
  });

  test.each([dollars, euros, dinars, yen, { ...dinars, locale: 'de-DE' }])(
    'reverses formatMoneyInput for $currency in $locale',
    (format) => {
      const amounts = [0, 1, 500, 1000, 18_600, 123_456_789, 10 ** 15];
      expect(amounts.map((amount) => parseMoney(formatMoneyInput(amount, format), format))).toEqual(
        amounts,
      );
    },
  );
});
