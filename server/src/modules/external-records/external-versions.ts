import { hash } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { upsertRows } from '../../db/bulk-writes.ts';
import { type ExternalVersion, externalVersions } from './tables.ts';

type RecordType = ExternalVersion['recordType'];

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** Returns the locked version of each key, by its hash. An unknown key gets an empty version. */
export async function lockVersions(
  { database, store }: StoreContext,
  recordType: RecordType,
  keyHashes: string[],
): Promise<Map<string, ExternalVersion>> {
  const versions = await database
    .insert(externalVersions)
    .select(selectEmptyVersions(store.id, recordType, keyHashes))
    // The assignment changes nothing, but locks and returns an existing row.
    .onConflictDoUpdate({
      target: [externalVersions.storeId, externalVersions.recordType, externalVersions.keyHash],
      set: { recordId: sql`${externalVersions.recordId}` },
    })
    .returning();
  return new Map(versions.map((version) => [version.keyHash, version]));
}

export function saveVersions(
  { database }: StoreContext,
  versions: ExternalVersion[],
): Promise<void> {
  return upsertRows(database, externalVersions, versions, {
    keyNames: ['storeId', 'recordType', 'keyHash'],
    onConflict: 'replace',
  });
}

/**
 * Call it before a find-or-create by a key that has no unique index, such as an e-mail address. If
 * an open transaction was the first to claim a key, it waits for that transaction, so that the
 * lookup sees the row which it created. A key that was claimed earlier takes no lock.
 */
export async function claimLookupKeys(
  { database, store }: StoreContext,
  keys: string[],
): Promise<void> {
  await database
    .insert(externalVersions)
    .select(selectEmptyVersions(store.id, 'lookup_key', keys.map(hashText)))
    .onConflictDoNothing();
}

/** Sorted, so that all transactions lock in one order. */
function selectEmptyVersions(storeId: string, recordType: RecordType, keyHashes: string[]): SQL {
  return sql`
    select ${storeId}::uuid, ${recordType}::external_record_type, key_hash, null, null, '{}', null, null
    from unnest(${sql.param([...new Set(keyHashes)].sort())}::text[]) as key_hash`;
}
