import { describe, expect, it } from 'vitest';
import { createOrder, payOrder, readBody } from '../../../tests/support/factories.ts';
import {
  createTestAccount,
  requestCancellation,
  requestOrderRefund,
  requestVoid,
  requestWriteOff,
} from '../../../tests/support/ledger-factories.ts';
import { extractText } from '../../../tests/support/portal-factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createStorefront } from '../../../tests/support/storefront-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

async function readDocument({ staff }: TestStore, path: string) {
  return extractText((await readBody(staff.get(path))).html);
}

function readInvoice(store: TestStore, order: { invoiceId: string }) {
  return readDocument(store, `/api/invoices/${order.invoiceId}/document`);
}

function readStatement(store: TestStore, customerId: string) {
  return readDocument(store, `/api/customers/${customerId}/statement`);
}

describe('the quote document', () => {
  it('is a self-contained page without the internal note', async () => {
    const store = await createTestStore();
    const quote = await createQuote(store, { notes: 'Can go 5% lower' });

    const { html, fileName } = await readBody(store.staff.get(`/api/quotes/${quote.id}/document`));

    expect(fileName).toBe('Quote Q-1001.pdf');
    expect(extractText(html)).toContain('Total $11.00 Draft');
    expect(html).not.toMatch(/5% lower| href=| src=|url\('(?!data:)/);
  });

  it.each([
    ['JPY', '¥1,234,567'],
    ['USD', '$12,345.67'],
    ['KWD', 'KWD 1,234.567'],
    // ISO 4217 gives it 3 decimals, and Intl none.
    ['IQD', 'IQD 1,234.567'],
  ])('formats %s with its ISO 4217 exponent', async (currency, expectedAmount) => {
    const store = await createTestStore({ currency, taxPercent: 0 });
    const quote = await createQuote(store, { subtotal: 1_234_567 });

    const text = await readDocument(store, `/api/quotes/${quote.id}/document`);

    expect(text).toContain(`Total ${expectedAmount} `);
  });
});

describe('the invoice document', () => {
  it('leads from the subtotal to the amount due', async () => {
    const store = await createTestStore({ taxPercent: 8.875 });
    const amounts = { subtotal: 11_000, discountAmount: 1000, shippingAmount: 500 };
    const order = await createOrder(store, amounts);
    await payOrder(store, order, 6000);
    await readBody(requestOrderRefund(store, order, 1000));
    await readBody(requestWriteOff(store, order, 388));

    expect(await readInvoice(store, order)).toContain(
      'Subtotal $110.00 Discount −$10.00 Shipping $5.00 Tax 8.875% $8.88 Total $113.88 ' +
        'Credits −$13.88 Payments −$60.00 Refunds $10.00 Amount due $50.00',
    );
  });

  it('shows nothing due for a cancelled order', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(1000);
    await readBody(requestCancellation(store, order));

    expect(await readInvoice(store, order)).toContain('Order cancelled −$10.00 Amount due $0.00');
  });

  it.each([
    [{ tax: 1600, total: 10_000 }, 'Subtotal $100.00 Total $100.00 The total includes $16.00 tax'],
    [{ tax: 800, total: 11_000 }, 'Subtotal $100.00 Tax $8.00 Adjustment $2.00 Total $110.00'],
  ])('adds up for a storefront order with %j', async (amounts, expectedText) => {
    const { store, syncOrder } = await createStorefront();

    expect(await readInvoice(store, await syncOrder(amounts))).toContain(expectedText);
  });

  it("is not available to another store's users", async () => {
    const order = await createOrder(await createTestStore());
    const { owner } = await createTestStore();

    expect((await owner.get(`/api/invoices/${order.invoiceId}/document`)).status).toBe(404);
  });
});

describe('the statement', () => {
  it("lists open invoices that add up to the receivable's balance", async () => {
    const { store, customerId, addOrder } = await createTestAccount();
    await payOrder(store, await addOrder(10_000), 2500);
    await readBody(requestWriteOff(store, await addOrder(5000), 1000));
    await payOrder(store, await addOrder(700));
    await readBody(requestCancellation(store, await addOrder(900)));

    const receivable = await readBody(store.staff.get(`/api/receivables/${customerId}`));
    const text = await readStatement(store, customerId);

    expect(receivable.amountDue).toBe(11_500);
    expect(text).toMatch(
      /Amount due INV-1001 [^$]+\$100.00 \$75.00 of \$100.00 INV-1002 [^$]+\$50.00 \$40.00 of \$50.00 Balance \$115.00/,
    );
  });

  it('accounts for every part of a payment', async () => {
    const { store, customerId, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await payOrder(store, order, 10_000);
    await readBody(requestOrderRefund(store, order, 1000));

    const text = await readStatement(store, customerId);

    expect(text).toContain('INV-1001: $50.00 Refunded: $10.00 Unused credit: $40.00 $100.00');
    expect(text).toContain('Balance $0.00 Unused credit −$40.00 In your favor $40.00');
  });

  it('leaves out a voided payment', async () => {
    const { store, customerId, addPayment } = await createTestAccount();
    await readBody(requestVoid(store, await addPayment(1234)));

    expect(await readStatement(store, customerId)).not.toContain('$12.34');
  });

  it('lists a payment older than 90 days only while it has unused credit', async () => {
    const { store, customerId, addOrder, addPayment } = await createTestAccount();
    await payOrder(store, await addOrder(1111));
    await addPayment(2222);
    store.setNow('2027-01-20T15:00:00Z');

    const text = await readStatement(store, customerId);

    expect(text).toContain('Unused credit: $22.22');
    expect(text).not.toContain('$11.11');
  });
});
