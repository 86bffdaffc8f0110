import { getLocales } from 'expo-localization';

import { getNumberFormat } from './intlCache';

const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];
const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

export const MINUS_SIGN = '−';

/** The phone's locale at launch, as a BCP 47 language tag. */
export const deviceLocale: string = getLocales()[0].languageTag;

export function formatNumber(value: number, locale: string = deviceLocale): string {
  return getNumberFormat(locale, {}).format(value);
}

/** `formatCount(1200, 'item')` returns "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `formatPercent(0.024, 1)` returns "2.4%". */
export function formatPercent(ratio: number, maximumFractionDigits = 0): string {
  return getNumberFormat(deviceLocale, { style: 'percent', maximumFractionDigits }).format(ratio);
}

/** Divides `value` by `base` until it rounds to three integer digits or fewer. */
function scaleToUnit(value: number, base: number, units: string[]): [number, string] {
  const [unit = '', ...largerUnits] = units;
  if (Math.round(value) < 1000 || largerUnits.length === 0) return [value, unit];
  return scaleToUnit(value / base, base, largerUnits);
}

/** Formats a non-negative `value` as "1.5k". Hermes on iOS lacks `notation: 'compact'`. */
export function formatCompactNumber(value: number, locale: string = deviceLocale): string {
  const [scaledValue, suffix] = scaleToUnit(value, 1000, COMPACT_SUFFIXES);
  return formatNumber(Number(scaledValue.toPrecision(3)), locale) + suffix;
}

export function formatFileSize(byteCount: number): string {
  const [size, unit] = scaleToUnit(byteCount, 1024, FILE_SIZE_UNITS);
  const maximumFractionDigits = size < 100 ? 1 : 0;
  return `${getNumberFormat(deviceLocale, { maximumFractionDigits }).format(size)} ${unit}`;
}
