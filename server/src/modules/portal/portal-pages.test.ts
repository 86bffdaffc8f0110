import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../tests/support/directory-factories.ts';
import {
  buildDocumentInput,
  createCustomer,
  createOrder,
  createPayment,
  createProduct,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import {
  requestAllocation,
  requestOrderRefund,
  requestVoid,
  requestWriteOff,
} from '../../../tests/support/ledger-factories.ts';
import { createTestPortal, openPortal } from '../../../tests/support/portal-factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

type Portal = Awaited<ReturnType<typeof openPortal>>;

/** Returns the HTML of the portal's fixed pages and of `detailPaths`. */
async function readAllPages({ browser }: Portal, detailPaths: string[]) {
  const paths = ['/', '/quotes', '/invoices', '/statement', '/chat', ...detailPaths];
  const responses = await Promise.all(paths.map((path) => browser.get(path).expect(200)));
  return responses.map(({ text }) => text).join();
}

describe("the portal's pages", () => {
  it('show the balance, the overdue part and the unused credit', async () => {
    const { store, customerId, readPage } = await createTestPortal();
    await createOrder(store, { customerId, subtotal: 4000 });
    await createPayment(store, { customerId, amount: 500 });
    store.setNow('2026-12-01T15:00:00Z');
    await createOrder(store, { customerId, subtotal: 2500 });

    expect(await readPage('/')).toContain(
      'Balance $65.00 2 open invoices Overdue $40.00 1 invoice Unused credit $5.00',
    );
  });

  it('list 31 invoices over two pages, each once', async () => {
    const { store, customerId, browser, readPage } = await createTestPortal();
    const { lines } = await buildDocumentInput(store, { customerId });
    for (let count = 0; count < 31; count++) await createOrder(store, { customerId, lines });

    const firstPage = (await browser.get('/invoices')).text;
    const secondPage = await readPage(`/invoices${/\?cursor=[\w-]+/.exec(firstPage)?.[0]}`);

    const invoiceNumbers = (firstPage + secondPage).match(/INV-\d+/g);
    expect(invoiceNumbers).toHaveLength(31);
    expect(new Set(invoiceNumbers).size).toBe(31);
  });

  it('show no internal note and no reason for a correction', async () => {
    const portal = await createTestPortal();
    const { store, customerId } = portal;
    const reason = 'Internal remark';
    const quote = await createQuote(store, { customerId, notes: reason }, ['send']);
    const order = await createOrder(store, { customerId, notes: reason });
    await readBody(requestVoid(store, await payOrder(store, order, 100), reason));
    await payOrder(store, order, 500);
    await readBody(requestOrderRefund(store, order, 200, { reason }));
    await readBody(requestWriteOff(store, order, 100, { reason }));

    const paths = [`/quotes/${quote.id}`, `/invoices/${order.invoiceId}`, '/messages'];

    expect(await readAllPages(portal, paths)).not.toContain(reason);
  });

  it("show neither a colleague's name nor their invoice, although the customer paid it", async () => {
    const store = await createTestStore({ taxPercent: 0 });
    const companyId = (await createCompany(store)).id;
    const customer = await createCustomer(store, { companyId });
    const colleague = await createCustomer(store, { companyId, name: 'Quay Workshop' });
    const colleagueOrder = await createOrder(store, { customerId: colleague.id });
    const fields = { customerId: customer.id, amount: 1000, reference: 'For INV-1001' };
    const payment = await createPayment(store, fields);
    await readBody(requestAllocation(store, payment, [[colleagueOrder, 700]]));
    const portal = await openPortal(store, customer);

    const html = await readAllPages(portal, []);

    expect(html).toContain('other invoices: $7.00');
    expect(html).not.toMatch(/INV-1001|SO-1001|Quay Workshop/);
    expect((await portal.browser.get(`/invoices/${colleagueOrder.invoiceId}`)).status).toBe(404);
  });

  it("escape users' text", async () => {
    const text = '"><u>Bolts & nuts</u>';
    const store = await createTestStore({ name: text });
    const companyId = (await createCompany(store, { name: `${text} Ltd`, taxId: text })).id;
    const addresses = { billingAddress: text, shippingAddress: `${text} 2` };
    const customer = await createCustomer(store, { ...addresses, name: text, companyId });
    const product = await createProduct(store, { name: text, sku: text });
    const lines = [{ productId: product.id, quantity: 1, unitPrice: 100 }];
    const fields = { ...addresses, customerId: customer.id, lines };
    const quote = await createQuote(store, fields, ['send']);
    const order = await createOrder(store, fields);
    await createPayment(store, { customerId: customer.id, amount: 50, method: text });

    const paths = [`/quotes/${quote.id}`, `/invoices/${order.invoiceId}`];
    const html = await readAllPages(await openPortal(store, customer), paths);

    expect(html).toContain('&quot;&gt;&lt;u&gt;Bolts &amp; nuts');
    expect(html).not.toContain('<u>');
  });

  it('allow only their own scripts, and load them over plain HTTP too', async () => {
    const { browser } = await createTestPortal();

    const policy = (await browser.get('/')).headers['content-security-policy'];

    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/unsafe-inline|upgrade-insecure-requests/);
  });

  it.each(['/unknown', '/invoices/1001', '/quotes?cursor=1'])(
    'explain the wrong address %s',
    async (path) => {
      const { readPage } = await createTestPortal();

      expect(await readPage(path)).toContain('The address may be incomplete');
    },
  );
});
