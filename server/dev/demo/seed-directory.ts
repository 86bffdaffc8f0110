import { createCompany } from '../../src/modules/companies/save-company.ts';
import { createCustomer } from '../../src/modules/customers/create-customer.ts';
import { createProduct } from '../../src/modules/products/create-product.ts';
import { DEMO_COMPANIES, DEMO_CUSTOMERS, TAX_EXEMPT_DEMO_CUSTOMER } from './demo-customers.ts';
import { DEMO_PRODUCTS, UNTRACKED_DEMO_PRODUCTS } from './demo-products.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';
import { HISTORY_DAY_COUNT } from './seed-order-history.ts';

export async function seedDirectory(demo: DemoStore): Promise<void> {
  const context = createPastContext(demo, 'owner', HISTORY_DAY_COUNT + 1);
  for (const product of [...DEMO_PRODUCTS, ...UNTRACKED_DEMO_PRODUCTS]) {
    await createProduct(context, product);
  }
  for (const company of DEMO_COMPANIES) await createCompany(context, company);
  for (const customer of [...DEMO_CUSTOMERS, TAX_EXEMPT_DEMO_CUSTOMER]) {
    await createCustomer(context, customer);
  }
}
