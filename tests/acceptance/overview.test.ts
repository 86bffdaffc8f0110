import { screen } from '@testing-library/react-native';

import {
  addOrder,
  addPayment,
  addProduct,
  createTestStore,
  payOrder,
  pressControl,
  renderApp,
} from '@tests/support';

function findButton(name: RegExp) {
  return screen.findByRole('button', { name });
}

test('period filter: Day shows a paid order of today as total and paid, with nothing outstanding', async () => {
  const store = await createTestStore();
  await payOrder(store, await addOrder(store));
  await renderApp({ store });

  await pressControl('Day');

  expect(await screen.findByText('Hourly sales')).toBeVisible();
  expect(await findButton(/^Total sales, \$11\.00/)).toBeVisible();
  expect(await findButton(/^Paid, \$11\.00, 100% collected/)).toBeVisible();
  expect(await findButton(/^Outstanding, \$0\.00/)).toBeVisible();
});

test('one outstanding cent keeps the collected share below 100%', async () => {
  const store = await createTestStore();
  await payOrder(store, await addOrder(store), 1099);

  await renderApp({ store });

  expect(await screen.findByText('99% collected')).toBeVisible();
});

test('a card opens the orders behind its figure, for the selected period', async () => {
  const store = await createTestStore();
  const order = await addOrder(store);
  const app = await renderApp({ store });
  await pressControl('Year');
  await screen.findByText('Monthly sales');

  await pressControl(/^Outstanding/);

  expect(await screen.findByText(order.number, { exact: false })).toBeVisible();
  expect(app.getSearchParams()).toMatchObject({ metric: 'outstanding', period: 'year' });
});

test('an empty store shows zeros, "No data for this period" and its first steps', async () => {
  const store = await createTestStore();
  await addProduct(store);

  await renderApp({ store });

  expect(await screen.findByText('No data for this period')).toBeVisible();
  expect(await findButton(/^Total sales, \$0\.00/)).toBeVisible();
  expect(await findButton(/^Add a product, Done/)).toBeVisible();
  expect(await findButton(/^Connect your store/)).toBeVisible();
});

test("staff are not offered the owner's first steps", async () => {
  await renderApp({ store: await createTestStore(), role: 'staff' });

  expect(await findButton(/^Add a customer/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Add a product|Connect|Import)/ })).toBeNull();
});

test('an unassigned payment needs attention and opens the filtered payments', async () => {
  const store = await createTestStore();
  await addPayment(store);
  const app = await renderApp({ store });

  await pressControl('1 payment to assign, $100.00 unapplied');

  expect(await findButton(/^Ada Tools/)).toBeVisible();
  expect(app.getSearchParams()).toMatchObject({ view: 'payments', filter: 'unassigned' });
});

test('staff are not asked to assign a payment', async () => {
  const store = await createTestStore();
  await addOrder(store);
  await addPayment(store);

  await renderApp({ store, role: 'staff' });

  expect(await screen.findByText("You're all caught up")).toBeVisible();
});

test.each(['New order', 'New quote', 'New customer'])(
  'the "+" sheet starts a %s',
  async (title) => {
    const app = await renderApp({ store: await createTestStore() });

    await pressControl('Create');
    await pressControl(new RegExp(`^${title}, `));

    // An order or quote editor is at once covered by its customer picker.
    expect(await screen.findByRole('heading', { name: title, hidden: true })).toBeOnTheScreen();
    expect(app.getPathname()).not.toBe('/');
  },
);

test("offline, a period that was never loaded does not show another period's figures", async () => {
  const store = await createTestStore();
  await addOrder(store);
  const app = await renderApp({ store });
  await findButton(/^Total sales/);
  await app.setConnected(false);

  await pressControl('Week');

  expect(await screen.findByText('Not available offline')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Total sales/ })).toBeNull();
});
