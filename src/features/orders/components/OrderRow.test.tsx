import { screen } from '@testing-library/react-native';

import type { OrderSummary } from '@/api/generated';
import { renderComponent } from '@tests/support/renderComponent';

import { OrderRow } from './OrderRow';

const order: OrderSummary = {
  id: 'order-1',
  number: 'SO-1001',
  customerId: 'customer-1',
  customerName: 'Ada Tools',
  itemCount: 14,
  total: 5000,
  amountDue: 5000,
  createdAt: '2024-01-01T01:50:00Z',
  status: 'processing',
  paymentStatus: 'unpaid',
  displayedPaymentStatus: 'unpaid',
};

test('a row names the order, dated in the store timezone, with both of its statuses', async () => {
  await renderComponent(<OrderRow order={order} />, { timezone: 'America/Chicago' });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    /^Ada Tools, SO-1001.+Dec 31, 2023.+14 items, Processing, Unpaid, \$50\.00$/,
  );
});

test.each([
  { status: 'on_hold', displayedPaymentStatus: 'unpaid', badge: 'On hold' },
  { status: 'on_hold', displayedPaymentStatus: 'failed', badge: 'Failed payment' },
  { status: 'cancelled', displayedPaymentStatus: 'cancelled', badge: 'Cancelled' },
  { status: 'completed', displayedPaymentStatus: 'refunded', badge: 'Refunded' },
] as const)(
  '$status and $displayedPaymentStatus show the badge $badge',
  async ({ badge, ...statuses }) => {
    await renderComponent(<OrderRow order={{ ...order, ...statuses }} />);

    expect(screen.getByText(badge)).toBeVisible();
  },
);
