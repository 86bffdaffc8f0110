import type { StoreContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { claimRequestId } from '../idempotency/create-once.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getIntegration } from './get-integration.ts';
import { generateIntegrationKey } from './integration-keys.ts';
import type { NewIntegration } from './schemas.ts';
import { type Integration, integrations } from './tables.ts';

/** A replay returns no key, because only its hash was stored. */
export function createIntegration(
  context: StoreContext,
  input: NewIntegration,
): Promise<Integration & { key: string | null }> {
  const { id, kind } = input;
  return changeStoreRecords(context, async (transaction) => {
    const { database, store, now } = transaction;
    if (!(await claimRequestId(transaction, 'integration', input))) {
      return { ...(await getIntegration(transaction, id)), key: null };
    }

    const generated = kind === 'customer_portal' ? undefined : generateIntegrationKey(kind, now);
    const [integration] = await database
      .insert(integrations)
      .values({ ...generated?.columns, storeId: store.id, id, kind, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!integration) {
      throw new ApiError('integration_exists', `integration with kind=${kind} or id=${id} exists`);
    }
    return { ...integration, key: generated?.key ?? null };
  });
}
