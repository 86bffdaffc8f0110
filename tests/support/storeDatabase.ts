import { Client } from 'pg';

import { addProduct } from './factories';
import type { TestStore } from './testStore';

async function runWithConnection<Result>(
  store: TestStore,
  work: (client: Client, storeId: string) => Promise<Result>,
) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    const stores = await client.query('select id from stores where slug = $1', [store.slug]);
    return await work(client, stores.rows[0].id);
  } finally {
    await client.end();
  }
}

/** Runs `sql` on the test server's database, with the store's id as `$1`. */
export function queryStoreDatabase(store: TestStore, sql: string) {
  return runWithConnection(store, async (client, id) => (await client.query(sql, [id])).rows);
}

/** Blocks the insertion of `sku` with an uncommitted duplicate until `work` has settled. */
export async function runWithSkuLocked(store: TestStore, sku: string, work: () => Promise<void>) {
  const { id } = await addProduct(store);
  await runWithConnection(store, async (client, storeId) => {
    await client.query('begin');
    await client.query(
      'update products set normalized_sku = lower($3) where store_id = $1 and id = $2',
      [storeId, id, sku],
    );
    await work();
  });
}

export async function countStoreRecords(store: TestStore) {
  const counts = ['customers', 'quotes', 'orders', 'invoices'].map(
    (table) => `(select count(*)::int from ${table} where store_id = $1) as ${table}`,
  );
  const [row] = await queryStoreDatabase(store, `select ${counts.join(', ')}`);
  return row;
}
