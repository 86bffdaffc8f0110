import type { NewCustomer, NewPayment } from '@/api/generated';

import { addCustomer, addOrder, addPayment, addProduct } from './factories';
import { queryStoreDatabase } from './storeDatabase';
import { createTestStore } from './testStore';

/** Creates a store without tax, and one customer to whom orders and payments are added. */
export async function createTestAccount(customerFields: Partial<NewCustomer> = {}) {
  const store = await createTestStore({ taxPercent: 0 });
  const customerId = (await addCustomer(store, customerFields)).id;
  const productId = (await addProduct(store)).id;

  return {
    store,
    customerId,
    async addOrder(total: number, { dueInDays = 30 } = {}) {
      // The API has no way to backdate an order, but negative terms make its invoice overdue.
      await queryStoreDatabase(
        store,
        `update stores set payment_terms_days = ${dueInDays} where id = $1`,
      );
      return addOrder(store, { customerId, lines: [{ productId, quantity: 1, unitPrice: total }] });
    },
    addPayment: (amount: number, fields: Partial<NewPayment> = {}) =>
      addPayment(store, { customerId, amount, ...fields }),
  };
}
