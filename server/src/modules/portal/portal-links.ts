import { and, count, eq, max } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import { customers } from '../customers/tables.ts';
import { findEnabledIntegration } from '../integrations/find-integration.ts';
import { quotes } from '../quotes/tables.ts';
import { announceChange, changeStoreRecords } from '../stores/announce-change.ts';
import { getCustomerPath, getQuotePath } from './portal-paths.ts';
import type { NewPortalLink, PortalLink, PortalStatus } from './schemas.ts';
import { portalLinks } from './tables.ts';

export async function getPortalStatus(
  context: StoreContext,
  customerId: string,
): Promise<PortalStatus> {
  const [[links], integration] = await Promise.all([
    context.database
      .select({
        linkCount: count(portalLinks.tokenHash),
        lastOpenedAt: max(portalLinks.lastOpenedAt),
      })
      .from(customers)
      .leftJoin(portalLinks, matchRecord(customers, portalLinks.storeId, portalLinks.customerId))
      .where(matchRecord(customers, context.store.id, customerId))
      .groupBy(customers.id),
    findEnabledIntegration(context, 'customer_portal'),
  ]);
  if (!links) throw createNotFoundError('customer', customerId);
  return { ...links, enabled: integration !== undefined };
}

/** Issues a new token. The customer's earlier links keep working. */
export async function createPortalLink(
  context: StoreContext,
  customerId: string,
  { publicUrl, quoteId }: NewPortalLink & { publicUrl: string },
): Promise<PortalLink> {
  const { enabled } = await getPortalStatus(context, customerId);
  if (quoteId) await assertCustomerQuote(context, customerId, quoteId);
  if (!enabled) {
    throw new ApiError('portal_disabled', 'integration with kind=customer_portal is disabled');
  }

  const token = generateToken();
  await changeStoreRecords(context, ({ database, store, now }) =>
    database
      .insert(portalLinks)
      .values({ tokenHash: hashToken(token), storeId: store.id, customerId, createdAt: now }),
  );
  const path = quoteId ? getQuotePath(customerId, quoteId) : getCustomerPath(customerId);
  // A browser sends no fragment, so the token reaches no access log and no Referer header.
  return { url: `${publicUrl}${path}#${token}` };
}

async function assertCustomerQuote(
  { database, store }: StoreContext,
  customerId: string,
  quoteId: string,
): Promise<void> {
  const condition = and(matchRecord(quotes, store.id, quoteId), eq(quotes.customerId, customerId));
  const quoteCount = await database.$count(quotes, condition);
  if (quoteCount === 0) throw createNotFoundError('quote', quoteId, 'quoteId');
}

/** Deletes all of a customer's links, and disconnects the sockets that use them. */
export async function revokePortalLinks(
  context: StoreContext,
  customerId: string,
): Promise<PortalStatus> {
  const storeId = context.store.id;
  await changeStoreRecords(context, async (transaction) => {
    await transaction.database
      .delete(portalLinks)
      .where(and(eq(portalLinks.storeId, storeId), eq(portalLinks.customerId, customerId)));
    await announceChange(transaction, { storeId, topic: 'access' });
  });
  return getPortalStatus(context, customerId);
}

export async function getCustomerIdByExternalId(
  { database, store }: StoreContext,
  externalId: string,
): Promise<string> {
  const [customer] = await database
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.storeId, store.id), eq(customers.externalId, externalId)));
  if (!customer) throw createNotFoundError('customer', externalId);
  return customer.id;
}
