import { screen, waitFor, within } from '@testing-library/react-native';

import { client } from '@/api/generated/client.gen';
import {
  addCustomer,
  addOrder,
  addProduct,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
} from '@tests/support';
import { addCompany } from '@tests/support/directoryFactories';
import { waitForCatalog } from '@tests/support/waitForCatalog';

const SEARCH_FIELD = 'Search your store';

async function findGroup(title: string) {
  return within(await screen.findByLabelText(title));
}

test('acceptance check 12: searching "ada" from the Orders tab finds Ada Tools under Customers', async () => {
  const store = await createTestStore();
  await addCustomer(store, { name: 'Ada Tools' });
  await renderApp({ store, path: '/orders' });

  await pressControl('Search');
  await fillField(SEARCH_FIELD, 'ada');

  expect((await findGroup('Customers')).getByText('Ada Tools')).toBeVisible();
});

test('each kind of result opens its detail', async () => {
  const store = await createTestStore();
  const customer = await addCustomer(store, { name: 'Ada Tools' });
  const company = await addCompany(store, { name: 'Ada Group' });
  const product = await addProduct(store, { name: 'Adapter plate' });
  const order = await addOrder(store, { customerId: customer.id });
  const app = await renderApp({ store, path: '/search' });
  await fillField(SEARCH_FIELD, 'ada');

  for (const [name, expectedPath] of [
    [/^Ada Tools, .*@/, `/customers/${customer.id}`],
    [/^Ada Group/, `/companies/${company.id}`],
    [/^Adapter plate/, `/products/${product.id}`],
    [/SO-1001/, `/orders/${order.id}`],
  ] as const) {
    await pressControl(name);
    await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
    await app.navigateBack();
  }
});

test('a search without matches says so', async () => {
  await renderApp({ store: await createTestStore(), path: '/search' });

  await fillField(SEARCH_FIELD, 'zebra');

  expect(await screen.findByText('No results for "zebra"')).toBeVisible();
});

test('a slow response to an earlier text does not replace later results', async () => {
  const store = await createTestStore();
  await addCompany(store, { name: 'Ada Group' });
  await addCompany(store, { name: 'Birch Group' });
  await renderApp({ store, path: '/search' });
  const responseHeld = Promise.withResolvers<void>();
  const responseReleased = Promise.withResolvers<void>();
  const interceptors = client.instance.interceptors.response;
  const interceptorId = interceptors.use(async (response) => {
    if (!response.config.url?.endsWith('query=ada')) return response;
    interceptors.eject(interceptorId);
    responseHeld.resolve();
    await responseReleased.promise;
    return response;
  });
  await fillField(SEARCH_FIELD, 'ada');
  await responseHeld.promise;
  await fillField(SEARCH_FIELD, 'birch');
  await screen.findByText('Birch Group');

  responseReleased.resolve();
  // A whole request outlasts the handling of the released response.
  await addCustomer(store);

  expect(screen.getByText('Birch Group')).toBeVisible();
  expect(screen.queryByText('Ada Group')).toBeNull();
});

test('a search whose result was opened can be repeated after a restart', async () => {
  const store = await createTestStore();
  await addCustomer(store, { name: 'Ada Tools' });
  const app = await renderApp({ store, path: '/search' });
  await fillField(SEARCH_FIELD, 'tools');
  await pressControl(/^Ada Tools/);
  await screen.findByText('Total spent');

  await app.restart('/search');
  await pressControl('tools');

  expect((await findGroup('Customers')).getByText('Ada Tools')).toBeVisible();
});

test('offline, a customer from the catalog is found and opens with their contact details', async () => {
  const store = await createTestStore();
  await addCustomer(store, { name: 'Łódź Steel', phone: '123 45 678' });
  const app = await renderApp({ store, path: '/search' });
  await waitForCatalog();
  await app.setConnected(false);

  await fillField(SEARCH_FIELD, 'lodz');
  await pressControl(/^Łódź Steel/);

  expect(await screen.findByText('123 45 678')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New order' })).toBeEnabled();
});
