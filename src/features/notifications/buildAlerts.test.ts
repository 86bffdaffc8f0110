import type { NotificationContent } from '@/api/generated';
import { createFormatters } from '@/utils';

import { buildAlerts } from './buildAlerts';

const formatters = createFormatters({
  locale: 'en-US',
  currency: 'USD',
  exponent: 2,
  timezone: 'UTC',
});

function buildAlertsFor(contents: NotificationContent[], createdAt = new Date().toISOString()) {
  const items = contents.map((content, index) => ({
    id: `${index}`,
    content,
    createdAt,
    readAt: null,
  }));
  const counts = [{ type: contents[0]!.type, count: contents.length }];
  return buildAlerts({ batchNumber: 1, items, counts }, formatters);
}

function buildMessage(customerId: string, preview = 'Hello'): NotificationContent {
  return { type: 'new_chat_message', customerId, customerName: 'Ada Tools', preview };
}

test("a customer's messages become one alert with the newest text", () => {
  const messages = ['5th', '4th', '3rd', '2nd', '1st'].map((text) => buildMessage('ada', text));

  expect(buildAlertsFor(messages)).toMatchObject([
    { body: '5th', target: { pathname: '/chats/ada' } },
  ]);
});

test('more than four records become a summary', () => {
  const messages = ['a', 'b', 'c', 'd', 'e'].map((customerId) => buildMessage(customerId));

  expect(buildAlertsFor(messages.slice(1))).toHaveLength(4);
  expect(buildAlertsFor(messages)).toMatchObject([{ body: '5 chat messages' }]);
});

test("a quote's expiry is counted from the day of the reminder", () => {
  const quote = { quoteId: 'q', quoteNumber: 'QT-1001', customerName: 'Ada Tools' };
  const reminder: NotificationContent = { type: 'quote_expiring', ...quote, daysLeft: 1 };

  expect(buildAlertsFor([reminder])[0]?.body).toBe('Expires tomorrow · Ada Tools');
  expect(buildAlertsFor([reminder], '2020-03-01T12:00:00Z')[0]?.body).toBe(
    'Was due to expire Mar 2, 2020 · Ada Tools',
  );
});

test('an oversold product is out of stock', () => {
  const product = { productId: 'p', productName: 'Claw hammer', available: -2 };

  expect(buildAlertsFor([{ type: 'low_stock', ...product }])).toMatchObject([
    { title: 'Out of stock', body: 'Claw hammer', target: { pathname: '/products/p' } },
  ]);
});
