import { screen, waitFor, within } from '@testing-library/react-native';

import { cancelQuote, getOrder, getQuote, listQuotes } from '@/api/generated';
import {
  addCustomer,
  addProduct,
  createTestStore,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { addLocation } from '@tests/support/directoryFactories';
import { runExpiryJob } from '@tests/support/runExpiryJob';
import { addQuote, addSentQuote, getStoreDate } from '@tests/support/salesFactories';
import { queryStoreDatabase } from '@tests/support/storeDatabase';

/** Moves every quote's expiry date into the past, then runs the expiry job. */
async function expireAllQuotes(store: TestStore) {
  await queryStoreDatabase(
    store,
    "update quotes set expires_at = '2020-01-01' where store_id = $1",
  );
  await runExpiryJob(store);
}

async function startFirstQuote(store: TestStore) {
  await addCustomer(store);
  await addProduct(store, { price: 1000 });
  await renderApp({ store, role: 'staff', path: '/quotes/new' });
  await pressControl(/^Ada Tools/);
  await pressControl(/^Claw hammer/);
}

async function getConvertedOrder({ client }: TestStore, quoteId: string) {
  const { data: quote } = await getQuote({ client, path: { id: quoteId } });
  return (await getOrder({ client, path: { id: quote.orderId! } })).data;
}

function findStatus(label: string) {
  return screen.findByLabelText(new RegExp(`^Status: ${label},`));
}

describe('quote editor', () => {
  test('2 at 10.00 make a quote of 20.00 plus tax, in progress', async () => {
    await startFirstQuote(await createTestStore({ taxPercent: 10 }));

    await fillField('Quantity of Claw hammer', '2');
    await pressControl('Save quote');

    expect(await findStatus('In progress')).toBeVisible();
    expect(screen.getByText('Subtotal').parent).toHaveTextContent('Subtotal$20.00');
    expect(screen.getByText('Total').parent).toHaveTextContent('Total$22.00');
  });

  test('an expiry date of yesterday blocks saving', async () => {
    const store = await createTestStore();
    await startFirstQuote(store);

    await pickDate(/^Expires/, getStoreDate(-1));
    await pressControl('Save quote');

    expect(await screen.findByText('Choose an expiry date in the future')).toBeVisible();
    expect((await listQuotes({ client: store.client })).data.items).toEqual([]);
  });

  test('editing a sent quote returns it to In progress', async () => {
    const store = await createTestStore();
    const quote = await addSentQuote(store);
    await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('More actions');
    await pressControl(/^Edit quote/);
    await fillField('Quantity of Claw hammer', '3');
    await pressControl('Save quote');

    expect(await findStatus('In progress')).toBeVisible();
  });

  test('the duplicate of an expired quote gets a new expiry date', async () => {
    const store = await createTestStore();
    const quote = await addSentQuote(store, { discountAmount: 200 });
    await expireAllQuotes(store);
    await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('Duplicate');
    await pressControl('Save quote');

    await screen.findByText('Q-1002');
    const { data } = await listQuotes({ client: store.client, query: { status: 'in_progress' } });
    expect(data.items).toMatchObject([{ total: quote.total, expiresAt: getStoreDate(30) }]);
  });
});

describe('quote actions', () => {
  test('sending shares the total and a link to the quote, but not the internal note', async () => {
    const store = await createTestStore();
    const quote = await addQuote(store, { notes: 'Can go 5% lower' });
    const { services } = await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('Send quote');

    await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalled());
    const sharedText = services.sharing.shareText.mock.lastCall?.[0];
    expect(sharedText).toContain('$11.00');
    expect(sharedText).toContain(`/quotes/${quote.id}#`);
    expect(sharedText).not.toContain('5% lower');
  });

  test('a sent quote can be marked accepted', async () => {
    const store = await createTestStore();
    const quote = await addSentQuote(store);
    await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('Mark accepted');

    expect(await findStatus('Accepted')).toBeVisible();
  });

  test('converting a sent quote creates an order with its lines and makes it read-only', async () => {
    const store = await createTestStore();
    const lines = [{ productId: (await addProduct(store)).id, quantity: 4, unitPrice: 950 }];
    const quote = await addSentQuote(store, { lines });
    await renderApp({ store, role: 'staff', path: `/quotes/${quote.id}` });

    await pressControl('Convert to order');
    await pressControl('Create order');

    expect(await findStatus('Converted')).toBeVisible();
    expect(await getConvertedOrder(store, quote.id)).toMatchObject({ lines });
    await pressControl('More actions');
    await screen.findByRole('button', { name: 'Duplicate quote' });
    expect(screen.queryByRole('button', { name: /^(Edit|Cancel quote|Convert)/ })).toBeNull();
  });

  test('converting asks for the location when the store has several', async () => {
    const store = await createTestStore();
    await addLocation(store, { name: 'Depot' });
    const quote = await addSentQuote(store);
    const app = await renderApp({ store, path: '/locations' });
    await screen.findByText('Depot');
    await app.navigateTo(`/quotes/${quote.id}`);

    await pressControl('Convert to order');
    await pressControl('Ship from Depot');

    await findStatus('Converted');
    expect((await getConvertedOrder(store, quote.id)).locationName).toBe('Depot');
  });

  test('a quote that changes while its conversion is being confirmed is not converted', async () => {
    const store = await createTestStore();
    const quote = await addSentQuote(store);
    await renderApp({ store, path: `/quotes/${quote.id}` });
    await pressControl('Convert to order');
    // One statement, since between an edit and the next send the quote would offer no conversion.
    await queryStoreDatabase(
      store,
      "update quotes set notes = 'Repriced', version = version + 1 where store_id = $1",
    );
    // Any write through the API makes the open screen refetch.
    await addCustomer(store);
    await screen.findByText('Repriced', { includeHiddenElements: true });

    await pressControl('Create order');

    expect(await screen.findByText(/^Someone else just edited this quote/)).toBeOnTheScreen();
  });

  test('cancelling takes a confirmation', async () => {
    const store = await createTestStore();
    const quote = await addQuote(store);
    await renderApp({ store, path: `/quotes/${quote.id}` });

    await pressControl('More actions');
    await pressControl('Cancel quote');
    await screen.findByText('Cancel this quote?');
    await pressControl('Cancel quote');

    expect(await findStatus('Cancelled')).toBeVisible();
  });
});

describe('quote lists', () => {
  test('a sent quote past its date is listed as Expired after the job has run', async () => {
    const store = await createTestStore();
    await addSentQuote(store);

    await expireAllQuotes(store);
    await renderApp({ store, path: '/quotes' });

    expect(await screen.findByRole('button', { name: 'Expired, 1 quote, $11.00' })).toBeVisible();
    const row = await screen.findByRole('button', { name: /Q-1001/ });
    expect(within(row).getByText('Expired')).toBeVisible();
  });

  test('a group of closed quotes loads when it is expanded', async () => {
    const store = await createTestStore();
    await addQuote(store);
    const { id, version } = await addQuote(store);
    await cancelQuote({ client: store.client, path: { id }, body: { version } });
    await renderApp({ store, path: '/quotes' });
    await screen.findByRole('button', { name: /Q-1001/ });
    expect(screen.queryByRole('button', { name: /Q-1002/ })).toBeNull();

    await pressControl(/^Cancelled, 1 quote/);

    expect(await screen.findByRole('button', { name: /Q-1002/ })).toBeVisible();
  });

  test('the expiring list holds only the quotes of the next 7 days', async () => {
    const store = await createTestStore();
    await addSentQuote(store, { expiresAt: getStoreDate(7) });
    await addSentQuote(store, { expiresAt: getStoreDate(8) });

    await renderApp({ store, path: '/quotes/expiring' });

    expect(await screen.findByRole('button', { name: /Q-100/ })).toHaveAccessibleName(
      /7 days left/,
    );
  });
});
