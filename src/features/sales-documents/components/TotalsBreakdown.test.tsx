import { screen } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { TotalsBreakdown, type DocumentAmounts } from './TotalsBreakdown';

async function renderText(amounts: DocumentAmounts) {
  await renderComponent(<TotalsBreakdown amounts={amounts} />);
  return screen
    .getAllByText(/./)
    .map((element) => String(element.props.children))
    .join(' ');
}

test('tax that is added to the prices has a row', async () => {
  const text = await renderText({ subtotal: 1000, taxRatePpm: 100_000, tax: 100, total: 1100 });

  expect(text).toBe('Subtotal $10.00 Tax 10% $1.00 Total $11.00');
});

test('tax that is included in the prices is stated below the total', async () => {
  const text = await renderText({ subtotal: 1000, shippingAmount: 200, tax: 160, total: 1200 });

  expect(text).toBe('Subtotal $10.00 Shipping $2.00 Total $12.00 The total includes $1.60 tax');
});

test('a fee without a line appears as an adjustment', async () => {
  const text = await renderText({ subtotal: 1000, tax: 80, total: 1100 });

  expect(text).toBe('Subtotal $10.00 Tax $0.80 Adjustment $0.20 Total $11.00');
});
