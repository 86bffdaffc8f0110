import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { Semaphore } from 'es-toolkit';
import type { DateRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { CsvExport } from './define-export.ts';
import { exportInvoices } from './export-invoices.ts';
import { exportOrders } from './export-orders.ts';
import { exportPayments } from './export-payments.ts';
import type { ExportRecordType } from './schemas.ts';

const EXPORTS: Record<ExportRecordType, CsvExport> = {
  orders: exportOrders,
  invoices: exportInvoices,
  payments: exportPayments,
};

/** An export holds a pooled connection for as long as its download takes, so further ones wait. */
const MAX_CONCURRENT_EXPORT_COUNT = 4;
const exportSemaphore = new Semaphore(MAX_CONCURRENT_EXPORT_COUNT);

/** Streams a CSV file from one database snapshot, as fast as `output` accepts it. */
export async function writeExport(
  context: StoreContext,
  { recordType, ...range }: DateRange & { recordType: ExportRecordType },
  output: Writable,
): Promise<void> {
  await exportSemaphore.acquire();
  try {
    await runInTransaction(context, async (snapshot) => {
      await snapshot.database.execute(
        sql`set transaction isolation level repeatable read, read only`,
      );
      await pipeline(EXPORTS[recordType](snapshot, range), output);
    });
  } finally {
    exportSemaphore.release();
  }
}
