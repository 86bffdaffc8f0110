import { and, eq, gt, isNull, like, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import type { UpsertResult } from '../external-records/deliveries.ts';
import type { ExternalSync } from '../external-records/external-sync.ts';
import { hasOrderReference } from '../external-records/order-references.ts';
import { createFieldError } from '../external-records/record-assertions.ts';
import type { ExternalPayment } from '../external-records/schemas.ts';
import { upsertPayments } from '../external-records/upsert-payments.ts';
import { payments } from '../payments/tables.ts';
import { DERIVED_ID_PREFIX } from './layouts/tillside-payments.ts';

const SIMILAR_PAYMENT_DAYS = 60;

const recorded = alias(payments, 'recorded');
const isSimilarPayment = and(
  eq(recorded.storeId, payments.storeId),
  eq(recorded.customerId, payments.customerId),
  eq(recorded.amount, payments.amount),
  ne(recorded.id, payments.id),
  isNull(recorded.voidedAt),
  sql`abs(${recorded.receivedDate} - ${payments.receivedDate}) <= ${SIMILAR_PAYMENT_DAYS}`,
);
/** A derived id changes when its row is edited, so it does not prove that two payments differ. */
const hasDerivedId = or(
  like(payments.externalId, `${DERIVED_ID_PREFIX}%`),
  like(recorded.externalId, `${DERIVED_ID_PREFIX}%`),
);
/** A payment without an external id comes from a paid order or from the app. */
const mayBeSameWithoutOrder = or(
  isNull(recorded.externalId),
  and(hasDerivedId, eq(recorded.receivedDate, payments.receivedDate)),
);

/** Rejects a new payment that leaves money unapplied and may repeat a recorded payment. */
export async function upsertImportedPayments(
  sync: ExternalSync,
  records: ExternalPayment[],
): Promise<UpsertResult[]> {
  const results = await upsertPayments(sync, records);
  const rejectedIds = new Set<string>();
  for (const namesOrder of [true, false]) {
    const createdIds = records.flatMap((record, index) => {
      const result = results[index];
      return result?.outcome === 'created' && hasOrderReference(record) === namesOrder
        ? (result.id ?? [])
        : [];
    });
    for (const id of await findPossibleDuplicates(sync.transaction, createdIds, { namesOrder }))
      rejectedIds.add(id);
  }

  sync.rejectedCount += rejectedIds.size;
  return results.map((result) => {
    if (result.outcome !== 'created' || !rejectedIds.has(result.id ?? '')) return result;
    const message = 'the payer has a recorded payment of the same amount';
    return { outcome: 'rejected', error: createFieldError('invalid_input', 'amount', message) };
  });
}

async function findPossibleDuplicates(
  { database, store }: StoreContext,
  paymentIds: string[],
  { namesOrder }: { namesOrder: boolean },
): Promise<string[]> {
  if (paymentIds.length === 0) return [];
  const rows = await database
    .selectDistinct({ id: payments.id })
    .from(payments)
    .innerJoin(recorded, and(isSimilarPayment, namesOrder ? hasDerivedId : mayBeSameWithoutOrder))
    .where(and(matchRecords(payments, store.id, paymentIds), gt(payments.unapplied, 0)));
  return rows.map(({ id }) => id);
}
