import totalsCases from '../../../server/src/modules/sales-documents/totals-cases.json';
import { computeTotals, formatTaxLabel } from './totals';

test.each(totalsCases)('$name, as the server does', ({ expected, taxRatePpm, ...input }) => {
  const { subtotal, tax, total } = expected;

  expect(computeTotals(input, taxRatePpm)).toEqual({ subtotal, tax, total });
});

test('an empty or unreadable amount counts as zero', () => {
  const lines = [
    { quantity: 2, unitPrice: 500 },
    { quantity: 3, unitPrice: null },
    { quantity: 4, unitPrice: NaN },
  ];

  expect(computeTotals({ lines, discountAmount: NaN, shippingAmount: null }, 100_000).total).toBe(
    1100,
  );
});

test('a discount above the subtotal does not make the total negative', () => {
  const lines = [{ quantity: 1, unitPrice: 500 }];

  expect(computeTotals({ lines, discountAmount: 900, shippingAmount: 0 }, 100_000).total).toBe(0);
});

test('the tax label shows the exact rate', () => {
  expect(formatTaxLabel(88_750)).toBe('Tax 8.875%');
});
