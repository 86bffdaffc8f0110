import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { collectAnalyticsEvent } from '@/api/generated';
import { addOrder, addProduct, createTestStore, pressControl, renderApp } from '@tests/support';
import { addSiteAnalytics } from '@tests/support/reportFactories';

test('the arrows move between periods, and stop at the current one', async () => {
  const store = await createTestStore();
  await addOrder(store);
  await renderApp({ store, path: '/reports?period=day' });
  expect(await screen.findByText('1 order')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();

  await pressControl('Previous period');
  expect(await screen.findByText('0 orders')).toBeVisible();

  await pressControl('Next period');
  expect(await screen.findByText('1 order')).toBeVisible();
});

test('a full view opens on the period that Reports showed', async () => {
  await renderApp({
    store: await createTestStore(),
    path: '/reports?period=month&referenceDate=2024-03-31',
  });
  await pressControl('Previous period');

  await pressControl('See all customers');

  expect(await screen.findByText('Customer report')).toBeVisible();
  expect(screen.getByText('February 2024')).toBeVisible();
});

test('the sales report goes from gross to total sales', async () => {
  const store = await createTestStore();
  await addOrder(store, { discountAmount: 200, shippingAmount: 350 });
  await renderApp({ store, path: '/reports' });

  await pressControl(/Sales breakdown/);

  for (const text of ['$14.30', '−$2.00', '$0.80', '$3.50', 'Average order $12.30']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('the product report ranks by revenue or by units', async () => {
  const store = await createTestStore();
  const lines = [
    { productId: (await addProduct(store, { name: 'Drill' })).id, quantity: 1, unitPrice: 9000 },
    { productId: (await addProduct(store, { name: 'Screw' })).id, quantity: 50, unitPrice: 10 },
  ];
  await addOrder(store, { lines });
  await renderApp({ store, path: '/reports/products' });
  expect(await screen.findByRole('button', { name: /^Rank 1.*Drill/ })).toBeVisible();

  await pressControl('By units');

  expect(await screen.findByRole('button', { name: /^Rank 1.*Screw/ })).toBeVisible();
});

test('the all-time customer report has no split into new and returning customers', async () => {
  const store = await createTestStore();
  await renderApp({ store, path: '/reports/customers' });
  await screen.findByText('Returning');

  await pressControl('All');

  expect(await screen.findByText('Customers who have ordered')).toBeVisible();
  expect(screen.queryByText('Returning')).toBeNull();
});

test('traffic reads "Not set up" before its first event, and the owner can set it up', async () => {
  await renderApp({ store: await createTestStore(), path: '/reports' });

  await pressControl(/Not set up/);

  expect(await screen.findByRole('button', { name: 'Set up site analytics' })).toBeVisible();
  expect(screen.queryByText('Site visits')).toBeNull();
});

test('"Set up site analytics" opens the new integration directly', async () => {
  const app = await renderApp({ store: await createTestStore(), path: '/integrations' });
  await screen.findByText('Add an integration');
  await app.navigateTo('/reports/traffic');

  await pressControl('Set up site analytics');

  expect(await screen.findByRole('button', { name: 'Add integration' })).toBeVisible();
  expect(app.getSearchParams()).toMatchObject({ kind: 'site_analytics' });
});

test('"Set up site analytics" opens an existing integration that has no events', async () => {
  const store = await createTestStore();
  const { id } = await addSiteAnalytics(store);
  const app = await renderApp({ store, path: '/integrations' });
  await screen.findByText('Add an integration');
  await app.navigateTo('/reports/traffic');

  await pressControl('Set up site analytics');

  await waitFor(() => expect(app.getPathname()).toBe(`/integrations/${id}`));
});

test('a visitor appears on the traffic card', async () => {
  const store = await createTestStore();
  const { key } = await addSiteAnalytics(store);
  await collectAnalyticsEvent({ client: store.client, path: { siteKey: key! } });

  await renderApp({ store, path: '/reports' });

  expect(await screen.findByText('1 online now')).toBeVisible();
});

test("finance shares the selected period's orders as CSV", async () => {
  const store = await createTestStore();
  const order = await addOrder(store);
  const app = await renderApp({ store, role: 'finance', path: '/reports?period=all' });
  const shareDownload = jest.mocked(app.services.sharing.shareDownload);

  await pressControl('Export CSV');
  await pressControl(/^Orders, Totals/);

  await waitFor(() => expect(shareDownload).toHaveBeenCalledTimes(1));
  const { url, headers, fileName } = shareDownload.mock.calls[0]![0];
  expect(fileName).toBe(`${store.slug}-orders-all.csv`);
  expect((await axios.get<string>(url, { headers })).data).toContain(order.number);
});

test('a failed export says so', async () => {
  const app = await renderApp({ store: await createTestStore(), path: '/reports' });
  jest
    .mocked(app.services.sharing.shareDownload)
    .mockRejectedValueOnce(new Error('Connection reset'));

  await pressControl('Export CSV');
  await pressControl(/^Invoices/);

  expect(await screen.findByText(/Couldn't export the invoices/)).toBeOnTheScreen();
});

test('offline, each export is disabled and says why', async () => {
  const app = await renderApp({ store: await createTestStore(), path: '/reports' });
  await screen.findByText('Top products');
  await app.setConnected(false);

  await pressControl('Export CSV');

  expect(await screen.findByRole('button', { name: /^Orders, You're offline/ })).toBeDisabled();
});

test('staff read reports but are offered no export', async () => {
  await renderApp({ store: await createTestStore(), role: 'staff', path: '/reports' });

  expect(await screen.findByText('Top products')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});
