import { createFormatters } from '@/utils';

import { addPeriods, formatPeriod, getPeriodStart } from './periods';

const formatters = createFormatters({
  locale: 'en-US',
  currency: 'USD',
  exponent: 2,
  timezone: 'Asia/Tokyo',
});

test.each([
  ['day', 'Mar 30, 2024'],
  ['week', 'Mar 18 – Mar 24, 2024'],
  ['month', 'February 2024'],
  ['quarter', 'Q4 2023'],
  ['year', '2023'],
] as const)('the %s before that of Sunday 31 March 2024 is %s', (period, expected) => {
  const previousStart = addPeriods(getPeriodStart(period, '2024-03-31'), period, -1);

  expect(formatPeriod(period, previousStart, formatters)).toBe(expected);
});
