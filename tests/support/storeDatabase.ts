import { Client } from 'pg';

import type { TestStore } from './testStore';

/** Runs `sql` on the test server's database, with the store's id as `$1`. */
export async function queryStoreDatabase(store: TestStore, sql: string) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    const stores = await client.query('select id from stores where slug = $1', [store.slug]);
    return (await client.query(sql, [stores.rows[0].id])).rows;
  } finally {
    await client.end();
  }
}

export async function countStoreRecords(store: TestStore) {
  const counts = ['customers', 'quotes', 'orders', 'invoices'].map(
    (table) => `(select count(*)::int from ${table} where store_id = $1) as ${table}`,
  );
  const [row] = await queryStoreDatabase(store, `select ${counts.join(', ')}`);
  return row;
}
