import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import type { UpsertResult } from '../external-records/deliveries.ts';
import type { ExternalSync } from '../external-records/external-sync.ts';
import { createFieldError } from '../external-records/record-assertions.ts';
import type { ExternalOrder } from '../external-records/schemas.ts';
import { upsertOrders } from '../external-records/upsert-orders.ts';
import { orders } from '../orders/tables.ts';

/**
 * An order without an id is identified by its number. It is rejected if a stored order has that
 * number under another id, because it may be the same sale.
 */
export async function upsertImportedOrders(
  sync: ExternalSync,
  records: ExternalOrder[],
): Promise<UpsertResult[]> {
  const takenNumbers = await findTakenNumbers(
    sync.transaction,
    records.filter(({ externalId, number }) => externalId === number).map(({ number }) => number),
  );
  const results = await upsertOrders(sync, records);
  sync.rejectedCount += takenNumbers.size;
  return results.map((result, index) => {
    const number = records[index]?.number ?? '';
    if (!takenNumbers.has(number)) return result;
    const message = `number=${number} belongs to another order`;
    return { outcome: 'rejected', error: createFieldError('id_conflict', 'number', message) };
  });
}

async function findTakenNumbers(
  { database, store }: StoreContext,
  numbers: string[],
): Promise<Set<string>> {
  if (numbers.length === 0) return new Set();
  // Only the digits of a number are indexed.
  const numberDigits = numbers.map((number) => number.replaceAll(/\D/g, ''));
  const rows = await database
    .select({ number: orders.number, externalId: orders.externalId })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, store.id),
        equalsAny(orders.numberDigits, numberDigits),
        equalsAny(orders.number, numbers),
      ),
    );
  const externalIds = new Set(rows.map(({ externalId }) => externalId));
  return new Set(rows.map(({ number }) => number).filter((number) => !externalIds.has(number)));
}
