import { ApiError } from '../../http/api-error.ts';
import type { ExternalSync } from './external-sync.ts';
import { hashText, lockVersions, saveVersions } from './external-versions.ts';
import {
  assertNoFutureInstant,
  assertStoreCurrency,
  createFieldError,
} from './record-assertions.ts';
import type { ExternalVersion } from './tables.ts';

const MAX_CONTENT_HASH_COUNT = 20;

export interface AcceptedResult {
  outcome: 'created' | 'updated' | 'unchanged';
  /** The id in the app's API, if the record has one. */
  id: string | null;
}

export type UpsertResult = AcceptedResult | { outcome: 'rejected'; error: ApiError };

/** Takes outputs of the record's zod schema, and returns one result per record, in their order. */
export type UpsertBatch<ExternalRecord> = (
  sync: ExternalSync,
  records: ExternalRecord[],
) => Promise<UpsertResult[]>;

type AnyRecord = Record<string, unknown> & { updatedAt?: Date; currency?: string };

/** One received copy of an external record. */
export interface Delivery<ExternalRecord> {
  record: ExternalRecord;
  contentHash: string;
  version: ExternalVersion;
}

export async function lockDeliveries<ExternalRecord extends AnyRecord>(
  { transaction, prepareBatch }: ExternalSync,
  recordType: ExternalVersion['recordType'],
  records: ExternalRecord[],
  getKey: (record: ExternalRecord) => string,
): Promise<Delivery<ExternalRecord>[]> {
  await prepareBatch?.();
  const keyedRecords = records.map((record) => ({ record, keyHash: hashText(getKey(record)) }));
  const keyHashes = keyedRecords.map(({ keyHash }) => keyHash);
  const versions = await lockVersions(transaction, recordType, keyHashes);

  return keyedRecords.map(({ record, keyHash }) => {
    const version = versions.get(keyHash);
    if (!version) throw new Error(`No version was returned for keyHash=${keyHash}`);
    return { record, version, contentHash: hashText(JSON.stringify(record)) };
  });
}

/** Tells whether a delivery with an `updatedAt` is older than the stored version, or repeats it. */
export function isStaleDelivery({ record, contentHash, version }: Delivery<AnyRecord>): boolean {
  if (!record.updatedAt || !version.updatedAt) return false;
  return record.updatedAt < version.updatedAt || version.contentHashes.includes(contentHash);
}

export function isRepeatedDelivery({ contentHash, version }: Delivery<AnyRecord>): boolean {
  return version.contentHashes.at(-1) === contentHash;
}

/**
 * Returns true for the first delivery of a financial record, and stores its order and amount.
 * Returns false for a later delivery, and throws if that changes either of them.
 */
export function claimFirstDelivery(
  { version }: Delivery<AnyRecord>,
  { orderId, amount }: Pick<ExternalVersion, 'orderId' | 'amount'>,
): boolean {
  if (version.contentHashes.length === 0) {
    Object.assign(version, { orderId, amount });
    return true;
  }
  if (amount !== version.amount) {
    const message = `externalId was first delivered with amount=${String(version.amount)}`;
    throw createFieldError('id_conflict', 'amount', message);
  }
  if (orderId !== version.orderId) {
    const message = 'externalId was first delivered for another order';
    throw createFieldError('id_conflict', 'orderExternalId', message);
  }
  return false;
}

/**
 * Calls `applyDelivery` for each delivery that is not stale, and saves the new versions. An
 * `ApiError` rejects that one record, so that an import can report all of its rejections.
 */
export async function applyDeliveries<ExternalRecord extends AnyRecord>(
  sync: ExternalSync,
  deliveries: Delivery<ExternalRecord>[],
  applyDelivery: (delivery: Delivery<ExternalRecord>) => AcceptedResult | Promise<AcceptedResult>,
  isStale: (delivery: Delivery<ExternalRecord>) => boolean = isStaleDelivery,
): Promise<UpsertResult[]> {
  const results: UpsertResult[] = [];
  const changedVersions = new Set<ExternalVersion>();
  for (const delivery of deliveries) {
    try {
      assertStoreCurrency(sync.transaction, delivery.record.currency);
      assertNoFutureInstant(sync.transaction, delivery.record);
      if (isStale(delivery)) {
        results.push({ outcome: 'unchanged', id: delivery.version.recordId });
        continue;
      }
      const result = await applyDelivery(delivery);
      advanceVersion(delivery, result.id);
      changedVersions.add(delivery.version);
      results.push(result);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      sync.rejectedCount += 1;
      results.push({ outcome: 'rejected', error });
    }
  }
  await saveVersions(sync.transaction, [...changedVersions]);
  return results;
}

function advanceVersion(
  { record, contentHash, version }: Delivery<AnyRecord>,
  recordId: string | null,
): void {
  const updatedAt = record.updatedAt ?? version.updatedAt;
  const isSameInstant = updatedAt !== null && updatedAt.getTime() === version.updatedAt?.getTime();
  const earlierHashes = isSameInstant
    ? version.contentHashes.filter((hash) => hash !== contentHash)
    : [];
  Object.assign(version, {
    recordId,
    updatedAt,
    contentHashes: [...earlierHashes, contentHash].slice(-MAX_CONTENT_HASH_COUNT),
  });
}
