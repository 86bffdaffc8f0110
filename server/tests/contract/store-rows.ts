import { database, type TestStore } from '../support/test-store.ts';

// By design, a rejected request is recorded in `import_runs` or in these columns of `integrations`.
const INTEGRATION_STATUS_COLUMNS =
  'status, last_error_at, last_error_code, last_error_message, last_error_request';

const { rows: tables } = await database.$client.query<{ name: string }>(`
  select table_name as name from information_schema.columns
  where table_schema = current_schema() and column_name = 'store_id'
    and table_name not in ('import_runs', 'integrations')`);

const selectStoreRows = [
  `select stores::text as content from stores where id = $1`,
  `select (to_jsonb(integrations) - '{${INTEGRATION_STATUS_COLUMNS}}'::text[])::text
    from integrations where store_id = $1`,
  ...tables.map(({ name }) => `select '${name}' || ${name}::text from ${name} where store_id = $1`),
].join(' union all ');

/** Returns every row that belongs to a store, as text. */
export async function listStoreRows(store: TestStore) {
  const { rows } = await database.$client.query<{ content: string }>({
    name: 'select_store_rows',
    text: selectStoreRows,
    values: [store.id],
  });
  return rows.map(({ content }) => content).sort();
}
