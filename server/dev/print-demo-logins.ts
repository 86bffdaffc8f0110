import type { Dependencies } from '../src/dependencies.ts';
import { findStoreBySlug } from '../src/modules/stores/find-store.ts';
import { ROLES } from '../src/modules/users/roles.ts';
import { DEMO_STORE_SLUG, EMPTY_STORE_SLUG } from './demo/seed-demo-stores.ts';
import { getSampleEmail, SAMPLE_PASSWORD } from './sample-store.ts';

export async function printDemoLogins({ configuration, database }: Dependencies): Promise<void> {
  const localAddress = `localhost:${configuration.port}`;
  console.log(`
Tillside server is running.
  Store address  ${localAddress} (from a phone: ${new URL(configuration.publicUrl).host})`);

  const demoStore = await findStoreBySlug(database, DEMO_STORE_SLUG);
  if (!demoStore) return;
  console.log(`  Empty store    ${localAddress}/${EMPTY_STORE_SLUG}
  E-mail         ${ROLES.map(getSampleEmail).join(', ')}
  Password       ${SAMPLE_PASSWORD}
`);
}
