import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runCli } from '../../../tests/support/run-cli.ts';
import { connectSocket, waitForEvent } from '../../../tests/support/sockets.ts';
import {
  createRecordsInEveryModule,
  findTablesContaining,
} from '../../../tests/support/store-activity.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { getStoreMediaDirectory } from '../media/media-files.ts';
import { deleteStore } from './delete-store.ts';

function hasMedia({ id, dependencies }: TestStore) {
  return existsSync(getStoreMediaDirectory(dependencies.configuration.mediaDirectory, id));
}

describe('delete-store', () => {
  it('leaves no row in any table and no media, after the slug is typed', async () => {
    const store = await createTestStore();
    await createRecordsInEveryModule(store);

    const result = await runCli(['delete-store', '--slug', store.slug], {
      input: `${store.slug}\n`,
    });

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await findTablesContaining(store.id)).toEqual([]);
    expect(hasMedia(store)).toBe(false);
  });

  it("keeps another store's rows and media", async () => {
    const store = await createTestStore();
    const otherStore = await createTestStore();
    await createRecordsInEveryModule(otherStore);
    const expectedTables = await findTablesContaining(otherStore.id);

    await deleteStore(store.getContext(), store.dependencies.configuration.mediaDirectory);

    expect(await findTablesContaining(otherStore.id)).toEqual(expectedTables);
    expect(hasMedia(otherStore)).toBe(true);
  });

  it.each(['yes\n', ''])('deletes nothing after the input %j', async (input) => {
    const store = await createTestStore();

    const result = await runCli(['delete-store', '--slug', store.slug], { input });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('nothing was') });
    expect((await store.owner.get('/api/me')).status).toBe(200);
  });

  it("needs no input with --yes, and disconnects the store's sockets", async () => {
    const { url, slug, owner } = await createTestStore();
    const disconnection = waitForEvent(await connectSocket(url, owner.accessToken), 'disconnect');

    await runCli(['delete-store', '--slug', slug, '--yes']);

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('the schema', () => {
  it('cascades from stores to every table that holds data of a store', async () => {
    const { rows } = await database.execute(sql`
      select tablename from pg_tables
      where schemaname = current_schema() and not exists (
        select from pg_constraint join pg_class on pg_class.oid = conrelid
        where relname = tablename and confrelid = 'stores'::regclass and confdeltype = 'c')
      order by 1`);

    expect(rows.map(({ tablename }) => tablename)).toEqual([
      'default_store',
      'rate_limits',
      'socket_io_attachments',
      'stores',
    ]);
  });

  // Without an index, each deleted row scans all of the store's rows in the referring table.
  it('indexes every foreign key whose target grows with the history of a store', async () => {
    const { rows } = await database.execute(sql`
      select conname from pg_constraint
      where contype = 'f' and connamespace = current_schema()::regnamespace
        and conrelid <> 'default_store'::regclass
        and confrelid not in ('users'::regclass, 'locations'::regclass)
        and not exists (
          select from pg_index
          where indrelid = conrelid
            and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
            and (indpred is null or pg_get_expr(indpred, indrelid) ~ '^[(][a-z_]+ IS NOT NULL[)]$'))`);

    expect(rows).toEqual([]);
  });
});
