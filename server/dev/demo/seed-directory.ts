import { createCustomer } from '../../src/modules/customers/create-customer.ts';
import { createProduct } from '../../src/modules/products/create-product.ts';
import { DEMO_CUSTOMERS } from './demo-customers.ts';
import { DEMO_PRODUCTS } from './demo-products.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';
import { HISTORY_DAY_COUNT } from './seed-order-history.ts';

export async function seedDirectory(demo: DemoStore): Promise<void> {
  const context = createPastContext(demo, 'owner', HISTORY_DAY_COUNT + 1);
  for (const product of DEMO_PRODUCTS) await createProduct(context, product);
  for (const customer of DEMO_CUSTOMERS) await createCustomer(context, customer);
}
