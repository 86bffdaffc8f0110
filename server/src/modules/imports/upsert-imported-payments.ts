import { and, eq, isNull, sql } from 'drizzle-orm';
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

const SIMILAR_PAYMENT_DAYS = 60;

/**
 * Rejects a new payment that names no order if it may be money that is already recorded: the payer
 * has one of the same amount, from a paid order or from the app, within `SIMILAR_PAYMENT_DAYS`.
 */
export async function upsertImportedPayments(
  sync: ExternalSync,
  records: ExternalPayment[],
): Promise<UpsertResult[]> {
  const results = await upsertPayments(sync, records);
  const unassignedIds = records.flatMap((record, index) => {
    const result = results[index];
    return result?.outcome === 'created' && !hasOrderReference(record) ? (result.id ?? []) : [];
  });
  const similarIds = await findIdsWithSimilarPayment(sync.transaction, unassignedIds);
  sync.rejectedCount += similarIds.size;
  return results.map((result) => {
    if (result.outcome !== 'created' || !similarIds.has(result.id ?? '')) return result;
    const message = 'the payer has a recorded payment of the same amount';
    return { outcome: 'rejected', error: createFieldError('invalid_input', 'amount', message) };
  });
}

async function findIdsWithSimilarPayment(
  { database, store }: StoreContext,
  paymentIds: string[],
): Promise<Set<string>> {
  if (paymentIds.length === 0) return new Set();
  const recorded = alias(payments, 'recorded');
  const rows = await database
    .selectDistinct({ id: payments.id })
    .from(payments)
    .innerJoin(
      recorded,
      and(
        eq(recorded.storeId, payments.storeId),
        eq(recorded.customerId, payments.customerId),
        eq(recorded.amount, payments.amount),
        isNull(recorded.externalId),
        isNull(recorded.voidedAt),
        sql`abs(${recorded.receivedDate} - ${payments.receivedDate}) <= ${SIMILAR_PAYMENT_DAYS}`,
      ),
    )
    .where(matchRecords(payments, store.id, paymentIds));
  return new Set(rows.map(({ id }) => id));
}
