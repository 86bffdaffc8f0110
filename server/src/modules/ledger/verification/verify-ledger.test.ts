import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/databases.ts';
import { createSampleStore } from '../../../../dev/sample-store.ts';
import { payOrder } from '../../../../tests/support/factories.ts';
import {
  createTestAccount,
  requestOrderRefund,
  requestWriteOff,
} from '../../../../tests/support/ledger-factories.ts';
import { runCli } from '../../../../tests/support/run-cli.ts';
import { database, type TestStore } from '../../../../tests/support/test-store.ts';
import { connectDatabase } from '../../../db/database.ts';
import { createLogger } from '../../../logger.ts';
import { inventoryLevels } from '../../inventory/tables.ts';
import { verifyLedger } from './verify-ledger.ts';

/** One order of 1000, with 600 paid, 100 of that refunded, and 50 written off. */
async function createStoreWithEntries() {
  const { store, addOrder } = await createTestAccount({ now: '2026-10-21T15:00:00Z' });
  const order = await addOrder(1000);
  await payOrder(store, order, 600);
  await requestOrderRefund(store, order, 100).expect(201);
  await requestWriteOff(store, order, 50).expect(201);
  return { store, order };
}

async function corruptRows(store: TestStore, statement: string) {
  await database.execute(sql`${sql.raw(statement)} where store_id = ${store.id}`);
}

describe('verifyLedger', () => {
  it.each([
    ['orders.item_count', 'update orders set item_count = 2'],
    ['invoices.tax', 'update invoices set tax = 1'],
    ['invoices.is_void', "update orders set status = 'cancelled'"],
    ['invoices.applied_total', 'update invoices set applied_total = 501, amount_due = 349'],
    ['invoices.written_off_total', 'update invoices set written_off_total = 0, amount_due = 400'],
    ['payments.unapplied', 'update payments set refunded_total = 99, unapplied = 1'],
    ['ledger_entries.reversed_amount', 'update ledger_entries set amount = 1000 - amount'],
    ['daily_totals.due_amount', 'update daily_totals set due_amount = 0'],
    ['daily_totals.money_refunded', 'update daily_totals set money_refunded = 0'],
    ['customer_sales.outstanding', 'update customer_sales set outstanding = 1'],
    ['product_sales.revenue', 'delete from product_sales'],
  ])('reports %s after: %s', async (expectedColumn, statement) => {
    const { store } = await createStoreWithEntries();
    await corruptRows(store, statement);

    const differences = await verifyLedger(store.getContext());

    expect(differences.map(({ tableName, columnName }) => `${tableName}.${columnName}`)).toContain(
      expectedColumn,
    );
  });

  it('reports stock that no open order has reserved', async () => {
    const { store, order } = await createStoreWithEntries();
    const {
      locationId,
      lines: [{ productId }],
    } = order;
    await database
      .insert(inventoryLevels)
      .values({ storeId: store.id, productId, locationId, reserved: 3 });

    expect(await verifyLedger(store.getContext())).toEqual([
      {
        tableName: 'inventory_levels',
        rowKey: `product_id=${productId} location_id=${locationId}`,
        columnName: 'reserved',
        stored: '3',
        expected: null,
      },
    ]);
  });
});

describe('cli verify-ledger', () => {
  it('exits with 1 and names each difference', async () => {
    const { store } = await createStoreWithEntries();
    await corruptRows(store, 'update daily_totals set paid = paid * 2');

    const { exitCode, stdout } = await runCli(['verify-ledger', '--slug', store.slug]);

    expect(exitCode).toBe(1);
    expect(stdout.trim().split('\n')).toEqual([
      `${store.slug}: daily_totals.paid local_date=2026-10-21 stored=1000 expected=500`,
      `${store.slug}: differenceCount=1`,
    ]);
  });

  it('checks every store by default, and exits with 0 when nothing differs', async () => {
    const { url, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    const context = {
      database: await connectDatabase(url, createLogger('error')),
      now: new Date(),
    };
    for (const slug of ['east', 'west']) await createSampleStore(context, { slug });
    await context.database.$client.end();

    const result = await runCli(['verify-ledger'], { environment: { DATABASE_URL: url } });

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: 'east: differenceCount=0\nwest: differenceCount=0\n',
    });
  });
});
