import { describe, expect, it } from 'vitest';
import {
  createOrder,
  createProduct,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestAccount } from '../../../tests/support/ledger-factories.ts';
import type { TestStore } from '../../../tests/support/test-store.ts';

function getProposal(store: TestStore, payment: { id: string }) {
  return readBody(store.finance.get(`/api/payments/${payment.id}/proposal`));
}

describe('GET /api/payments/:id/proposal', () => {
  it('fills the oldest invoices first', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    for (const subtotal of [420, 900, 240]) await addOrder(subtotal);

    expect(await getProposal(store, await addPayment(1000))).toMatchObject({
      strategy: 'oldest_first',
      invoices: [{ proposedAmount: 420 }, { proposedAmount: 580 }, { proposedAmount: 0 }],
    });
  });

  it('prefers the oldest invoice whose amount due equals the unapplied money', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    for (const subtotal of [420, 1000, 1000]) await addOrder(subtotal);

    expect(await getProposal(store, await addPayment(1000))).toMatchObject({
      strategy: 'exact_match',
      invoices: [
        { number: 'INV-1002', proposedAmount: 1000 },
        { number: 'INV-1001', proposedAmount: 0 },
        { number: 'INV-1003', proposedAmount: 0 },
      ],
    });
  });

  it('leaves out paid invoices and those of unrelated customers', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await payOrder(store, await addOrder(500));
    await createOrder(store);

    const proposal = await getProposal(store, await addPayment(1000));

    expect(proposal.invoices).toEqual([]);
  });

  it('finds an exact match beyond the 100 oldest invoices', async () => {
    const { store, customerId, addOrder, addPayment } = await createTestAccount();
    const lines = [{ productId: (await createProduct(store)).id, quantity: 1, unitPrice: 100 }];
    await Promise.all(Array.from({ length: 101 }, () => createOrder(store, { customerId, lines })));
    const order = await addOrder(777);

    const proposal = await getProposal(store, await addPayment(777));

    expect(proposal.hasMoreInvoices).toBe(true);
    expect(proposal.invoices).toHaveLength(100);
    expect(proposal.invoices[0]).toMatchObject({ id: order.invoiceId, proposedAmount: 777 });
  });
});
