import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { type Integration, integrations } from './tables.ts';

export function listIntegrations({ database, store }: StoreContext): Promise<Integration[]> {
  return database
    .select()
    .from(integrations)
    .where(eq(integrations.storeId, store.id))
    .orderBy(integrations.kind);
}

export async function getIntegration(
  { database, store }: StoreContext,
  integrationId: string,
): Promise<Integration> {
  const [integration] = await database
    .select()
    .from(integrations)
    .where(matchRecord(integrations, store.id, integrationId));
  if (!integration) throw createNotFoundError('integration', integrationId);
  return integration;
}
