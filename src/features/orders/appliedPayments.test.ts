import type { OrderHistoryEntry } from '@/api/generated';

import { listAppliedPayments } from './appliedPayments';

function buildEntry(type: OrderHistoryEntry['type'], paymentId: string | null, amount: number) {
  const createdAt = '2026-10-21T15:00:00Z';
  return {
    id: 'entry',
    type,
    paymentId,
    amount,
    status: null,
    text: null,
    authorName: null,
    createdAt,
  };
}

test('a payment shows its allocations less their reversals', () => {
  const history = [
    buildEntry('order_refund', null, 150),
    buildEntry('allocation_reversal', 'check', 150),
    buildEntry('allocation', 'check', 200),
    buildEntry('allocation', 'check', 300),
  ];

  expect(listAppliedPayments(history)).toMatchObject([{ paymentId: 'check', amount: 350 }]);
});

test('a fully unassigned payment is left out', () => {
  const history = [
    buildEntry('allocation_reversal', 'card', 300),
    buildEntry('allocation', 'card', 300),
  ];

  expect(listAppliedPayments(history)).toEqual([]);
});
