import { hash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { hasSqlState } from '../../db/database-errors.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { ApiError } from '../../http/api-error.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { requestHashes } from './tables.ts';

/** Everything that the client sent, path parameters included. */
type Payload = { id: string } & Record<string, unknown>;

const insertRequestHash = definePreparedQuery('insert_request_hash', (database) =>
  database
    .insert(requestHashes)
    .values({
      storeId: sql.placeholder('storeId'),
      recordType: sql.placeholder('recordType'),
      id: sql.placeholder('id'),
      payloadHash: sql.placeholder('payloadHash'),
    })
    .onConflictDoNothing(),
);

/** Runs `create` as one transaction, unless a request with the same id and payload already did. */
export async function createOnce<OperationContext extends StoreContext>(
  context: OperationContext,
  recordType: string,
  payload: Payload,
  create: (transaction: OperationContext) => Promise<unknown>,
): Promise<void> {
  try {
    await changeStoreRecords(context, async (transaction) => {
      if (await claimRequestId(transaction, recordType, payload)) await create(transaction);
    });
  } catch (error) {
    // A record whose id the server generated has no request hash, so its primary key rejects the id.
    throw hasSqlState(error, 'uniqueViolation')
      ? createIdConflictError(recordType, payload)
      : error;
  }
}

/**
 * Returns true for the first request with this id and false for a replay. A concurrent replay waits
 * in the INSERT until the first transaction ends.
 */
export async function claimRequestId(
  { database, store }: StoreContext,
  recordType: string,
  payload: Payload,
): Promise<boolean> {
  const payloadHash = hash('sha256', JSON.stringify(payload, sortObjectKeys), 'base64');
  const { rowCount } = await insertRequestHash(database, {
    storeId: store.id,
    recordType,
    id: payload.id,
    payloadHash,
  });
  if (rowCount === 1) return true;

  const firstRequest = await database
    .select()
    .from(requestHashes)
    .where(
      and(
        matchRecord(requestHashes, store.id, payload.id),
        eq(requestHashes.recordType, recordType),
      ),
    )
    .then(getOnlyRow);
  if (firstRequest.payloadHash !== payloadHash) throw createIdConflictError(recordType, payload);
  return false;
}

function createIdConflictError(recordType: string, { id }: Payload): ApiError {
  return new ApiError('id_conflict', `${recordType} with id=${id} exists with a different payload`);
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}
