import { screen } from '@testing-library/react-native';

import type { QuoteStatus } from '@/api/generated';
import { addCalendarDays } from '@/utils';
import { renderComponent } from '@tests/support/renderComponent';

import { QuoteRow } from './QuoteRow';

function buildQuote(status: QuoteStatus, daysLeft: number) {
  const createdAt = new Date().toISOString();
  const expiresAt = addCalendarDays(createdAt.slice(0, 10), daysLeft);
  const customer = { customerId: 'customer-1', customerName: 'Ada Tools' };
  return {
    id: 'quote-1',
    number: 'Q-1001',
    itemCount: 1,
    total: 1100,
    status,
    createdAt,
    expiresAt,
    ...customer,
  };
}

test.each([
  { status: 'sent', daysLeft: 8, badge: 'Sent' },
  { status: 'sent', daysLeft: 7, badge: '7 days left' },
  { status: 'accepted', daysLeft: 1, badge: '1 day left' },
  { status: 'in_progress', daysLeft: 0, badge: 'Last day' },
  { status: 'sent', daysLeft: -1, badge: 'Expired' },
  { status: 'converted', daysLeft: 3, badge: 'Converted' },
  { status: 'cancelled', daysLeft: -1, badge: 'Cancelled' },
] as const)(
  '$status with daysLeft=$daysLeft shows the badge $badge',
  async ({ status, daysLeft, badge }) => {
    await renderComponent(<QuoteRow quote={buildQuote(status, daysLeft)} />, { timezone: 'UTC' });

    expect(screen.getByText(badge)).toBeVisible();
  },
);
