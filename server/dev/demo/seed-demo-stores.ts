import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import { stores } from '../../src/modules/stores/tables.ts';
import { createSampleStore } from '../sample-store.ts';
import { seedChats } from './seed-chats.ts';
import { seedDirectory } from './seed-directory.ts';
import { seedIntegrations } from './seed-integrations.ts';
import { seedNotifications } from './seed-notifications.ts';
import { seedOrderHistory } from './seed-order-history.ts';
import { seedPayments } from './seed-payments.ts';
import { seedQuotes } from './seed-quotes.ts';
import { seedRecentOrders } from './seed-recent-orders.ts';
import { seedStock } from './seed-stock.ts';
import { seedTeam } from './seed-team.ts';
import { seedTraffic } from './seed-traffic.ts';

export const DEMO_STORE_SLUG = 'harbor';
export const EMPTY_STORE_SLUG = 'empty';

const SEED_STEPS = [
  seedDirectory,
  seedOrderHistory,
  seedStock,
  seedRecentOrders,
  seedQuotes,
  seedPayments,
  seedChats,
  seedIntegrations,
  seedTraffic,
  seedTeam,
  seedNotifications,
];

/** Creates a tool wholesaler with two years of history, and a second store without records. */
export async function seedDemoStores(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const context = { database, now: clock.getNow() };
  const sampleStore = await createSampleStore(context, {
    slug: DEMO_STORE_SLUG,
    timezone: 'America/Los_Angeles',
  });
  await database
    .update(stores)
    .set({ addressText: '800 Wharf Road\nPortland, OR 97217' })
    .where(eq(stores.id, sampleStore.store.id));
  await createSampleStore(context, { slug: EMPTY_STORE_SLUG, name: 'Harbor Outlet' });

  for (const seedStep of SEED_STEPS)
    await seedStep({ ...sampleStore, dependencies, now: context.now });
}
