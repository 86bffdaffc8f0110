// Hermes throws for a name that is newer than the phone's timezone data. Former names stay valid.
const FORMER_TIMEZONE_NAMES = new Map<string | undefined, string>([
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

// Constructing an Intl formatter calls into the platform on Hermes and is too slow for list rows.
function cacheFormatters<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter,
): (locale: string, options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getNumberFormat = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = cacheFormatters((locale, options: Intl.DateTimeFormatOptions) => {
  const timeZone = FORMER_TIMEZONE_NAMES.get(options.timeZone) ?? options.timeZone;
  return new Intl.DateTimeFormat(locale, { ...options, timeZone });
});
