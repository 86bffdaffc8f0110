import { formatCount, formatFileSize, formatPercent } from './numbers';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('a count of %d reads "%s"', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

test('a count uses the given irregular plural', () => {
  expect(formatCount(2, 'company', 'companies')).toBe('2 companies');
});

test.each([
  [0.834, 0, '83%'],
  [0.024, 1, '2.4%'],
  [0.08875, 4, '8.875%'],
])('the ratio %d with up to %d fraction digits reads "%s"', (ratio, digitCount, expectedText) => {
  expect(formatPercent(ratio, digitCount)).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [421_888, '412 KB'],
  [1_048_500, '1 MB'],
  [3_250_586, '3.1 MB'],
])('%d bytes read "%s"', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
