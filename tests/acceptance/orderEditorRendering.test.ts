import { screen } from '@testing-library/react-native';

import * as inputModule from '@/components/ui/fields/Input';
import * as moneyModule from '@/components/ui/Money';
import { addOrder, addProduct, createTestStore, fillField, renderApp } from '@tests/support';

afterEach(() => jest.restoreAllMocks());

test('typing re-renders only the changed line and the totals of a 200-line order', async () => {
  const store = await createTestStore({ taxPercent: 10 });
  const products = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      addProduct(store, { name: `Part ${index}`, price: 200 }),
    ),
  );
  const lines = products.map(({ id }) => ({ productId: id, quantity: 1, unitPrice: 100 }));
  const order = await addOrder(store, { lines });
  const inputSpy = jest.spyOn(inputModule, 'Input');
  const moneySpy = jest.spyOn(moneyModule, 'Money');
  await renderApp({ store, path: `/orders/${order.id}/edit` });
  await screen.findAllByText(/list price/);
  inputSpy.mockClear();
  moneySpy.mockClear();

  await fillField('Quantity of Part 1', '7');

  const renderedInputs = inputSpy.mock.calls.map(([props]) => props.accessibilityLabel);
  const renderedAmounts = moneySpy.mock.calls.map(([props]) => props.amount);
  expect(new Set(renderedInputs)).toEqual(new Set(['Quantity of Part 1', 'Unit price of Part 1']));
  expect(renderedAmounts).toEqual(expect.arrayContaining([700, 20_600, 2060, 22_660]));
  expect(renderedAmounts).not.toContain(100);
});
