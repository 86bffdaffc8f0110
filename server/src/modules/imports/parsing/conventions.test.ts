import { expect, test } from 'vitest';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import { parseDateTime, toInstant } from './dates.ts';
import { parseDecimal, scaleToInteger } from './numbers.ts';

function buildPayments(...rows: string[]) {
  return ['Date;Amount;E-mail', ...rows.map((row) => `${row};ada@example.com`)];
}

test.each([
  ['19.99', 'point', 1999],
  ['.5', 'point', 50],
  ['1,23,456.70', 'point', 12_345_670],
  ["1'234.50", 'point', 123_450],
  ['1\u00a0234,5 €', 'comma', 123_450],
  ['1.1895E+03', 'point', 118_950],
  ['１２', 'point', 1200],
  ['12,50', 'point', undefined],
  ['1.2.3', 'comma', undefined],
  ['12 50', 'point', undefined],
  ['.', 'point', undefined],
  ['NaN', 'point', undefined],
] as const)('the amount %s with a decimal %s is %s minor units', (text, separator, expected) => {
  const decimal = parseDecimal(text, separator);

  expect(decimal && scaleToInteger(decimal, 2)).toBe(expected);
});

test.each([
  ['2025-01-31', '2025-01-31T06:00:00.000Z'],
  ['2025/7/4 13:05', '2025-07-04T18:05:00.000Z'],
  ['2025-05-11 09:55:16 -0400', '2025-05-11T13:55:16.000Z'],
  ['2025-05-11T09:55:16.5+05:30', '2025-05-11T04:25:16.500Z'],
  ['2025-05-11T09:55:16Z', '2025-05-11T09:55:16.000Z'],
  ['31.01.2025', '2025-01-31T06:00:00.000Z'],
  ['31/1/25 12:30 AM', '2025-01-31T06:30:00.000Z'],
  ['31-Jan-25', '2025-01-31T06:00:00.000Z'],
  ['January 31, 2025, 1:00 PM', '2025-01-31T19:00:00.000Z'],
  ['2025-02-30', undefined],
  ['2025-01-31 25:00', undefined],
  ['2025-01-31 10:00 CET', undefined],
  ['25-05-11', undefined],
  ['45688', undefined],
])('the date %s in Chicago is %s', (text, expected) => {
  const dateTime = parseDateTime(text, 'day_first');

  expect(dateTime && toInstant(dateTime, 'America/Chicago').toISOString()).toBe(expected);
});

test('an ambiguous date needs dateOrder', async () => {
  const { previewFile } = await createImportStore();
  const file = buildPayments('03/04/2025;5');

  expect((await previewFile('payments', file)).fileRejection).toMatchObject({
    reason: 'ambiguous_date',
    row: 2,
    column: 'Date',
    value: '03/04/2025',
  });
  expect((await previewFile('payments', file, { dateOrder: 'day_first' })).firstDate).toBe(
    '2025-04-03',
  );
  expect((await previewFile('payments', file, { dateOrder: 'month_first' })).firstDate).toBe(
    '2025-03-04',
  );
});

test('an ambiguous amount needs decimalSeparator', async () => {
  const { previewFile } = await createImportStore({ currency: 'KWD' });
  const file = buildPayments('2025-03-04;1.250');

  expect((await previewFile('payments', file)).fileRejection.reason).toBe('ambiguous_number');
  expect((await previewFile('payments', file, { decimalSeparator: 'point' })).totalAmount).toBe(
    1250,
  );
  expect((await previewFile('payments', file, { decimalSeparator: 'comma' })).totalAmount).toBe(
    1_250_000,
  );
});

test('a later row can prove the date order and the decimal separator', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('payments', buildPayments('03/04/2025;1.250', '03/25/2025;0,50'));

  expect(run).toMatchObject({
    firstDate: '2025-03-04',
    lastDate: '2025-03-25',
    totalAmount: 125_050,
  });
});

test('rows that contradict each other prove no date order', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile(
    'payments',
    buildPayments('25/03/2025;1', '03/25/2025;2', '03/04/2025;3'),
  );

  expect(run.fileRejection).toMatchObject({ reason: 'ambiguous_date', row: 4 });
});
