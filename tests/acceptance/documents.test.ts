import { screen, waitFor } from '@testing-library/react-native';

import { addCustomer, addOrder, createTestStore, pressControl, renderApp } from '@tests/support';
import { addPortalLink, disablePortal } from '@tests/support/portalFactories';
import { addQuote } from '@tests/support/salesFactories';

type App = Awaited<ReturnType<typeof renderApp>>;

async function findSharedPdf({ services }: App) {
  await waitFor(() => expect(services.sharing.sharePdf).toHaveBeenCalled());
  return services.sharing.sharePdf.mock.lastCall![0];
}

describe('Share PDF', () => {
  test("staff share a quote on their country's paper size", async () => {
    const store = await createTestStore();
    const quote = await addQuote(store);
    const app = await renderApp({ store, role: 'staff', path: `/quotes/${quote.id}` });

    await pressControl('Share PDF');

    expect(await findSharedPdf(app)).toMatchObject({
      fileName: 'Quote Q-1001.pdf',
      paperSize: 'letter',
    });
  });

  test('staff share an invoice', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    const app = await renderApp({ store, role: 'staff', path: `/invoices/${order.invoiceId}` });

    await pressControl('Share PDF');

    expect((await findSharedPdf(app)).fileName).toBe('Invoice INV-1001.pdf');
  });

  test("staff share a customer's statement", async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    const app = await renderApp({ store, role: 'staff', path: `/receivables/${order.customerId}` });

    await pressControl('Share PDF');

    const { fileName, html } = await findSharedPdf(app);
    expect(fileName).toMatch(/^Statement .* Ada Tools\.pdf$/);
    expect(html).toContain('INV-1001');
  });

  test('offline, it says why nothing is shared', async () => {
    const store = await createTestStore();
    const quote = await addQuote(store);
    const app = await renderApp({ store, path: `/quotes/${quote.id}` });
    await screen.findByRole('button', { name: 'Share PDF' });
    await app.setConnected(false);

    await pressControl('Share PDF');

    expect(await screen.findByText("You're offline. Reconnect to share a PDF.")).toBeOnTheScreen();
  });
});

describe('portal links', () => {
  test("a link is shared from the customer's screen", async () => {
    const store = await createTestStore();
    const { id } = await addCustomer(store);
    const { services } = await renderApp({ store, role: 'staff', path: `/customers/${id}` });

    await pressControl('Share portal link');

    expect(await screen.findByText('1 active link · Not opened yet')).toBeVisible();
    await waitFor(() =>
      expect(services.sharing.shareText.mock.lastCall?.[0]).toContain(`/portal/${id}#`),
    );
  });

  test('links are revoked after a confirmation', async () => {
    const store = await createTestStore();
    const customer = await addCustomer(store);
    await addPortalLink(store, customer.id);
    await renderApp({ store, role: 'staff', path: `/customers/${customer.id}` });

    await pressControl('Revoke all links');
    await pressControl('Revoke links');

    expect(await screen.findByText('No active link')).toBeVisible();
  });

  test('the chat of a customer without a link offers to share one', async () => {
    const store = await createTestStore();
    const customer = await addCustomer(store);
    await renderApp({ store, path: `/chats/${customer.id}` });

    await pressControl('Share portal link');

    expect(await screen.findByText("They haven't opened their portal link yet.")).toBeVisible();
  });

  test('sending a quote shares its PDF while the portal is disabled', async () => {
    const store = await createTestStore();
    const quote = await addQuote(store);
    await disablePortal(store);
    const app = await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('Send quote');

    expect((await findSharedPdf(app)).fileName).toBe('Quote Q-1001.pdf');
  });
});
