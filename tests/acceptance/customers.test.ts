import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getCompany, getCustomer, listCustomers, updateCustomer } from '@/api/generated';
import {
  addCustomer,
  addOrder,
  createTestStore,
  fillField,
  payOrder,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { addCompany } from '@tests/support/directoryFactories';
import { startFaultProxy } from '@tests/support/faultProxy';
import { waitForCatalog } from '@tests/support/waitForCatalog';

async function listStoredCustomers({ client }: TestStore) {
  return (await listCustomers({ client })).data.items;
}

describe('list and detail', () => {
  test('typing filters the list', async () => {
    const store = await createTestStore();
    await addCustomer(store, { name: 'Ada Tools' });
    await addCustomer(store, { name: 'Birch & Stone' });
    await renderApp({ store, role: 'staff', path: '/customers' });
    await screen.findByText('Ada Tools');

    await fillField('Search customers', 'stone');

    await waitFor(() => expect(screen.queryByText('Ada Tools')).toBeNull());
    expect(await screen.findByText('Birch & Stone')).toBeVisible();
  });

  test('a customer shows what they spent and owe, and the balance opens their receivables', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await payOrder(store, order, 400);
    const app = await renderApp({ store, path: `/customers/${order.customerId}` });

    expect(
      await screen.findByRole('button', { name: 'Total spent, $11.00, 1 order' }),
    ).toBeVisible();
    await pressControl(/^Balance, \$7\.00/);

    await waitFor(() => expect(app.getPathname()).toBe(`/receivables/${order.customerId}`));
  });

  test('Call opens the dialer', async () => {
    const store = await createTestStore();
    const { id } = await addCustomer(store, { phone: '(503) 555-0110' });
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderApp({ store, path: `/customers/${id}` });

    await pressControl('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:5035550110');
  });

  test('staff are not offered Record payment', async () => {
    const store = await createTestStore();
    const { id } = await addCustomer(store);
    await renderApp({ store, role: 'staff', path: `/customers/${id}` });

    await screen.findByRole('button', { name: 'Chat' });

    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  });
});

describe('editor', () => {
  test('a phone number resolves the error about missing contact details', async () => {
    await renderApp({ store: await createTestStore(), path: '/customers/new' });
    await pressControl('Save customer');
    expect(await screen.findByText('Enter an e-mail or a phone number')).toBeVisible();

    await fillField('Phone', '123 45 678');

    await waitFor(() => expect(screen.queryByText('Enter an e-mail or a phone number')).toBeNull());
    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  test('a company created from the editor becomes the company of the new customer', async () => {
    const store = await createTestStore();
    await renderApp({ store, role: 'staff', path: '/customers/new' });
    await fillField('Name', 'Ada Tools');
    await fillField('Phone', '123 45 678');

    await pressControl(/^Company/);
    await fillField('Search companies', 'Ada Group');
    await pressControl('New company');
    await pressControl('Save company');
    await screen.findByRole('button', { name: 'Company (optional), Ada Group' });
    await pressControl('Save customer');

    expect(await screen.findByText('Total spent')).toBeVisible();
    expect(await listStoredCustomers(store)).toMatchObject([
      { name: 'Ada Tools', phone: '123 45 678', companyName: 'Ada Group' },
    ]);
  });

  test('a matching phone number warns of a duplicate and still saves', async () => {
    const store = await createTestStore();
    await addCustomer(store, { name: 'Ada Tools', phone: '(503) 555-0110' });
    await renderApp({ store, path: '/customers/new' });

    await fillField('Name', 'Ada Rentals');
    await fillField('Phone', '+1 503 555 0110');
    expect(await screen.findByText('Ada Tools already has this phone number.')).toBeVisible();
    await pressControl('Save customer');

    await screen.findByText('Total spent');
    expect(await listStoredCustomers(store)).toHaveLength(2);
  });

  test('offline, a matching e-mail in the catalog warns of a duplicate', async () => {
    const store = await createTestStore();
    await addCustomer(store, { name: 'Ada Tools', email: 'ada@example.com' });
    const app = await renderApp({ store, path: '/customers/new' });
    await waitForCatalog();
    await app.setConnected(false);

    await fillField('E-mail', 'ADA@example.com');

    expect(await screen.findByText('Ada Tools already has this e-mail.')).toBeVisible();
  });

  test("an edit keeps both the typed text and a colleague's change to another field", async () => {
    const store = await createTestStore();
    const { id, name, email, version } = await addCustomer(store);
    // Without the socket, the editor learns of the change only when its save is rejected.
    const proxy = await startFaultProxy(store);
    proxy.setFaultRule((route) => (route.includes('socket.io') ? 'dropRequest' : undefined));
    const app = await renderApp({ store: proxy.store, path: `/customers/${id}` });
    await pressControl('Edit customer');
    await fillField('Name', 'Ada Rentals');
    await updateCustomer({
      client: store.client,
      path: { id },
      body: { name, email, version, phone: '123 45 678' },
    });

    await pressControl('Save customer');
    await screen.findByText(/^These details changed/);
    await screen.findByDisplayValue('123 45 678');
    await pressControl('Save customer');

    await waitFor(() => expect(app.getPathname()).toBe(`/customers/${id}`));
    expect((await getCustomer({ client: store.client, path: { id } })).data).toMatchObject({
      name: 'Ada Rentals',
      phone: '123 45 678',
    });
  });

  test('an edit retried after a lost response keeps the text typed since', async () => {
    const store = await createTestStore();
    const { id } = await addCustomer(store);
    const proxy = await startFaultProxy(store);
    const app = await renderApp({ store: proxy.store, path: `/customers/${id}` });
    await pressControl('Edit customer');
    await fillField('Name', 'Ada Rentals');
    proxy.setFault(`PUT /api/customers/${id}`, 'dropResponse');
    await pressControl('Save customer');
    await screen.findByText(/^Can't reach your store/);
    await screen.findByText('Ada Rentals', { includeHiddenElements: true });
    proxy.clearFaults();

    await fillField('Name', 'Ada Rentals West');
    await pressControl('Save customer');

    await waitFor(() => expect(app.getPathname()).toBe(`/customers/${id}`));
    expect(await listStoredCustomers(store)).toMatchObject([{ name: 'Ada Rentals West' }]);
  });

  test('leaving an edited form asks first', async () => {
    const store = await createTestStore();
    const { id } = await addCustomer(store);
    await renderApp({ store, path: `/customers/${id}/edit` });
    await fillField('Name', 'Ada Rentals');

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
  });
});

describe('companies', () => {
  test('Add contact creates a customer of that company', async () => {
    const store = await createTestStore();
    const company = await addCompany(store, { name: 'Harbor Group' });
    await renderApp({ store, path: '/customers' });
    await pressControl('Companies');
    await pressControl(/^Harbor Group/);

    await pressControl('Add contact');
    await fillField('Name', 'Ada Tools');
    await fillField('E-mail', 'ada@example.com');
    await pressControl('Save customer');

    await screen.findByText('Recent orders');
    expect(await listStoredCustomers(store)).toMatchObject([{ companyId: company.id }]);
  });

  test('New quote asks which of several contacts it is for', async () => {
    const store = await createTestStore();
    const { id: companyId } = await addCompany(store);
    await addCustomer(store, { name: 'Ada Tools', companyId });
    const contact = await addCustomer(store, { name: 'Birch & Stone', companyId });
    await addOrder(store, { customerId: contact.id });
    await renderApp({ store, path: `/companies/${companyId}` });

    await pressControl('New quote');
    await pressControl(`Birch & Stone, ${contact.email}`);

    // The editor is at once covered by its product picker.
    const name = 'Change customer, Birch & Stone';
    expect(await screen.findByRole('button', { name, hidden: true })).toBeOnTheScreen();
  });

  test('payment terms of zero days are saved as due on receipt', async () => {
    const store = await createTestStore();
    const { id } = await addCompany(store);
    await renderApp({ store, path: `/companies/${id}` });

    await pressControl('Edit company');
    await fillField('Payment terms (optional)', '0');
    await pressControl('Save company');

    expect(await screen.findByText('Due on receipt')).toBeVisible();
    expect((await getCompany({ client: store.client, path: { id } })).data.paymentTermsDays).toBe(
      0,
    );
  });
});
