import { screen, waitFor } from '@testing-library/react-native';

import { getUnreadCounts } from '@/api/generated';
import {
  addCustomer,
  addOrder,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
} from '@tests/support';
import { addCustomerMessage, getStoredMessages } from '@tests/support/chatFactories';

async function createConversation() {
  const store = await createTestStore();
  const customer = await addCustomer(store);
  return { store, customer, path: `/chats/${customer.id}` };
}

test('a chat started from the empty list appears in it', async () => {
  const { store } = await createConversation();
  await renderApp({ store, role: 'staff', path: '/chats' });

  await pressControl('Start a chat');
  await pressControl(/^Ada Tools/);
  await fillField('Message', 'Your order is ready.');
  await pressControl('Send');

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pressControl('Back');
  expect(await screen.findByText('You: Your order is ready.')).toBeVisible();
});

test("a customer's messages raise the header's badge until the thread is read", async () => {
  const { store, customer } = await createConversation();
  await addCustomerMessage(store, customer, 'Hello');
  await addCustomerMessage(store, customer, 'Is it in stock?');
  await renderApp({ store, path: '/orders' });

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Chats/ })).toHaveTextContent(/2/),
  );
  await pressControl(/^Chats/);
  await pressControl(/^Ada Tools, 2 unread/);
  await screen.findByText('Hello');
  await pressControl('Back');
  await pressControl('Back');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Chats/ })).not.toHaveTextContent(/\d/),
  );
  expect((await getUnreadCounts({ client: store.getClient('staff') })).data.messages).toBe(2);
});

test('the list shows a new message without a refresh', async () => {
  const { store, customer, path } = await createConversation();
  const app = await renderApp({ store, path });
  await fillField('Message', 'Hello');
  await pressControl('Send');
  await screen.findByText(/· Sent$/);
  await app.navigateTo('/chats');
  await screen.findByText('You: Hello');

  await addCustomerMessage(store, customer, 'Is it in stock?');

  expect(await screen.findByRole('button', { name: /1 unread.*Is it in stock/ })).toBeVisible();
});

test("the thread links to the customer's latest order", async () => {
  const { store, customer, path } = await createConversation();
  const order = await addOrder(store, { customerId: customer.id });
  const app = await renderApp({ store, path });

  await pressControl(/^Latest order SO-1001.*\$11\.00.*Unpaid/);

  expect(app.getPathname()).toBe(`/orders/${order.id}`);
});

test('offline, sending is disabled and the typed text stays', async () => {
  const { store, customer, path } = await createConversation();
  const app = await renderApp({ store, path });
  await fillField('Message', 'It leaves at 3 PM.');

  await app.setConnected(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to send.")).toBeVisible();

  await app.setConnected(true);
  await pressControl('Send');
  await screen.findByText(/· Sent$/);
  expect(await getStoredMessages(store, customer)).toMatchObject([{ text: 'It leaves at 3 PM.' }]);
});

test('messages that were missed while offline appear once after reconnecting', async () => {
  const { store, customer, path } = await createConversation();
  await addCustomerMessage(store, customer, 'Question 1');
  const app = await renderApp({ store, path });
  await screen.findByText('Question 1');

  await app.setConnected(false);
  await addCustomerMessage(store, customer, 'Question 2');
  await addCustomerMessage(store, customer, 'Question 3');
  await app.setConnected(true);

  await screen.findByText('Question 3');
  expect(screen.getAllByText(/^Question/)).toHaveLength(3);
});

test('the thread and a draft are still there after a restart without network', async () => {
  const { store, customer, path } = await createConversation();
  await addCustomerMessage(store, customer, 'Is it in stock?');
  const app = await renderApp({ store, path });
  await fillField('Message', 'Let me check');

  await app.setConnected(false);
  await app.restart(path);

  expect(await screen.findByText('Is it in stock?')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Let me check');
});

test('a suggested text is added below what the user had typed, and is not sent', async () => {
  const { store, customer, path } = await createConversation();
  const app = await renderApp({ store, path });
  await fillField('Message', 'Hi Ada,');
  await app.navigateTo('/orders');

  await app.navigateTo(`${path}?draft=${encodeURIComponent('INV-1001 is overdue: $11.00 & tax.')}`);

  expect(
    await screen.findByDisplayValue(/^Hi Ada,\s+INV-1001 is overdue: \$11.00 & tax.$/),
  ).toBeVisible();
  expect(await getStoredMessages(store, customer)).toEqual([]);
});

test("another store's customer has no thread", async () => {
  const { path } = await createConversation();
  await renderApp({ store: await createTestStore(), path });

  expect(await screen.findByText('This customer no longer exists')).toBeVisible();
});
