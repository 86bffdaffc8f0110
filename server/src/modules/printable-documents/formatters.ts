import { memoize } from 'es-toolkit';
import { toLocalDate } from '../../calendar/dates.ts';
import type { Store } from '../stores/tables.ts';

const NO_BREAK_SPACE = '\u00A0';

type FormatSettings = Pick<Store, 'country' | 'currency' | 'currencyExponent' | 'timezone'>;

interface Formatters {
  locale: string;
  formatMoney: (minorUnits: number) => string;
  /** Takes a calendar date, or an instant, whose date in the store timezone is shown. */
  formatDate: (date: string | Date) => string;
  formatNumber: (value: number) => string;
  formatCount: (count: number, noun: string) => string;
}

function createFormatters(settings: FormatSettings): Formatters {
  const { country, currency, currencyExponent, timezone } = settings;
  const locale = `en-${country}`;
  const numberFormat = new Intl.NumberFormat(locale);
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyExponent,
    maximumFractionDigits: currencyExponent,
    signDisplay: 'negative',
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

  return {
    locale,
    formatMoney: (minorUnits) =>
      moneyFormat.format(minorUnits / 10 ** currencyExponent).replace('-', '−'),
    formatDate: (date) => {
      const calendarDate = date instanceof Date ? toLocalDate(date, timezone) : date;
      return dateFormat.format(new Date(calendarDate)).replaceAll(' ', NO_BREAK_SPACE);
    },
    formatNumber: (value) => numberFormat.format(value),
    formatCount: (count, noun) => `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`,
  };
}

/** Memoized, because constructing the Intl formats costs more than rendering a page. */
export const getFormatters: (settings: FormatSettings) => Formatters = memoize(createFormatters, {
  getCacheKey: ({ country, currency, currencyExponent, timezone }: FormatSettings) =>
    [country, currency, currencyExponent, timezone].join(),
});
