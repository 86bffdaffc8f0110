import type { Dependencies } from '../../src/dependencies.ts';
import { createSampleStore } from '../sample-store.ts';

export const DEMO_STORE_SLUG = 'harbor';
export const EMPTY_STORE_SLUG = 'empty';

export async function seedDemoStores({ database, clock }: Dependencies): Promise<void> {
  const context = { database, now: clock.getNow() };
  await createSampleStore(context, { slug: DEMO_STORE_SLUG });
  await createSampleStore(context, { slug: EMPTY_STORE_SLUG, name: 'Harbor Outlet' });
}
