import { and, eq, sql } from 'drizzle-orm';
import type { Context, StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashToken } from '../auth/tokens.ts';
import { stores } from '../stores/tables.ts';
import type { KeyedIntegrationKind } from './integration-keys.ts';
import { type Integration, type IntegrationKind, integrations } from './tables.ts';

export interface IntegrationContext extends StoreContext {
  integration: Integration;
}

const selectKeyHolder = definePreparedQuery('select_integration_by_key', (database) =>
  database
    .select({ integration: integrations, store: stores })
    .from(integrations)
    .innerJoin(stores, eq(stores.id, integrations.storeId))
    .where(eq(integrations.keyHash, sql.placeholder('keyHash'))),
);

const selectByKind = definePreparedQuery('select_integration_by_kind', (database) =>
  database
    .select()
    .from(integrations)
    .where(
      and(
        eq(integrations.storeId, sql.placeholder('storeId')),
        eq(integrations.kind, sql.placeholder('kind')),
      ),
    ),
);

/** Returns the context of the store that holds `key`. Throws if it is unknown or disabled. */
export async function authenticateIntegrationKey(
  context: Context,
  kind: KeyedIntegrationKind,
  key: string,
): Promise<IntegrationContext> {
  const [holder] = await selectKeyHolder(context.database, { keyHash: hashToken(key) });
  if (holder?.integration.kind !== kind) {
    throw new ApiError('unauthenticated', `key is not the current key of any ${kind} integration`);
  }
  if (!holder.integration.enabled) throw createDisabledError(kind);
  return { ...context, ...holder, user: null };
}

/** Returns undefined if the store has not added the integration, or has disabled it. */
export async function findEnabledIntegration(
  { database, store }: StoreContext,
  kind: IntegrationKind,
): Promise<Integration | undefined> {
  const [integration] = await selectByKind(database, { storeId: store.id, kind });
  return integration?.enabled ? integration : undefined;
}

export function createDisabledError(kind: IntegrationKind): ApiError {
  return new ApiError('integration_disabled', `integration with kind=${kind} is disabled`);
}
