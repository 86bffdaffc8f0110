import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createInputError, createNotFoundError } from '../../http/api-error.ts';
import { announceChange, changeStoreRecords } from '../stores/announce-change.ts';
import { getIntegration } from './get-integration.ts';
import { generateIntegrationKey } from './integration-keys.ts';
import { type Integration, integrations } from './tables.ts';

export function setIntegrationEnabled(
  context: StoreContext,
  integrationId: string,
  enabled: boolean,
): Promise<Integration> {
  return changeStoreRecords(context, async (transaction) => {
    // Open sockets of the customer portal are authorized again.
    await announceChange(transaction, { storeId: context.store.id, topic: 'access' });
    return updateIntegration(transaction, integrationId, { enabled });
  });
}

/** The previous key stops working at once. */
export async function replaceIntegrationKey(
  context: StoreContext,
  integrationId: string,
): Promise<Integration & { key: string }> {
  const { kind } = await getIntegration(context, integrationId);
  if (kind === 'customer_portal') {
    throw createInputError({ id: `integration with kind=${kind} has no key` });
  }
  const { key, columns } = generateIntegrationKey(kind, context.now);
  const integration = await changeStoreRecords(context, (transaction) =>
    updateIntegration(transaction, integrationId, columns),
  );
  return { ...integration, key };
}

async function updateIntegration(
  { database, store }: StoreContext,
  integrationId: string,
  columns: Partial<Integration>,
): Promise<Integration> {
  const [integration] = await database
    .update(integrations)
    .set(columns)
    .where(matchRecord(integrations, store.id, integrationId))
    .returning();
  if (!integration) throw createNotFoundError('integration', integrationId);
  return integration;
}
