import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.ts';
import { customers } from '../src/modules/customers/tables.ts';
import { findEnabledIntegration } from '../src/modules/integrations/find-integration.ts';
import { createPortalLink } from '../src/modules/portal/portal-links.ts';
import { findStoreBySlug } from '../src/modules/stores/find-store.ts';
import type { Store } from '../src/modules/stores/tables.ts';
import { ROLES } from '../src/modules/users/roles.ts';
import { DEMO_STORE_SLUG, EMPTY_STORE_SLUG } from './demo/seed-demo-stores.ts';
import { getSampleEmail, SAMPLE_PASSWORD } from './sample-store.ts';

const PORTAL_CUSTOMER_NAME = 'Birch & Stone';

async function describeDemoPortal(
  { configuration, database, clock }: Dependencies,
  store: Store,
): Promise<string> {
  const context = { database, now: clock.getNow(), store, user: null };
  const [customer] = await database
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.storeId, store.id), eq(customers.name, PORTAL_CUSTOMER_NAME)));
  if (!customer) return "share a link from a customer's screen";
  if (!(await findEnabledIntegration(context, 'customer_portal'))) return 'disabled';

  const { url } = await createPortalLink(context, customer.id, configuration);
  return `${url} (as ${PORTAL_CUSTOMER_NAME})`;
}

export async function printDemoLogins(dependencies: Dependencies): Promise<void> {
  const { configuration, database } = dependencies;
  const localAddress = `localhost:${configuration.port}`;
  console.log(`
Tillside server is running.
  Store address  ${localAddress} (from a phone: ${new URL(configuration.publicUrl).host})`);

  const demoStore = await findStoreBySlug(database, DEMO_STORE_SLUG);
  if (!demoStore) return;
  console.log(`  Empty store    ${localAddress}/${EMPTY_STORE_SLUG}
  E-mail         ${ROLES.map(getSampleEmail).join(', ')}
  Password       ${SAMPLE_PASSWORD}
  Portal         ${await describeDemoPortal(dependencies, demoStore)}
`);
}
