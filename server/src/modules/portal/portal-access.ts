import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Access } from '../../http/route.ts';
import { hashToken } from '../auth/tokens.ts';
import { customers } from '../customers/tables.ts';
import { createDisabledError, type IntegrationContext } from '../integrations/find-integration.ts';
import { recordIntegrationSync } from '../integrations/integration-status.ts';
import { integrations } from '../integrations/tables.ts';
import { stores } from '../stores/tables.ts';
import { type PortalLinkRow, portalLinks } from './tables.ts';
import { readTokenCookie } from './token-cookie.ts';

export interface PortalContext extends IntegrationContext {
  customer: { id: string; name: string };
  link: PortalLinkRow;
  token: string;
}

const selectLinkHolder = definePreparedQuery('select_portal_link_holder', (database) =>
  database
    .select({
      link: portalLinks,
      store: stores,
      customer: { id: customers.id, name: customers.name },
      integration: integrations,
    })
    .from(portalLinks)
    .innerJoin(stores, eq(stores.id, portalLinks.storeId))
    .innerJoin(customers, matchRecord(customers, portalLinks.storeId, portalLinks.customerId))
    .leftJoin(
      integrations,
      and(eq(integrations.storeId, stores.id), eq(integrations.kind, 'customer_portal')),
    )
    .where(eq(portalLinks.tokenHash, sql.placeholder('tokenHash'))),
);

export async function authenticatePortalToken(
  context: Context,
  token: string,
): Promise<PortalContext> {
  const [holder] = await selectLinkHolder(context.database, { tokenHash: hashToken(token) });
  if (!holder) throw new ApiError('unauthenticated', 'token belongs to no portal link');
  const { integration } = holder;
  if (!integration?.enabled) throw createDisabledError('customer_portal');
  return { ...context, ...holder, integration, token, user: null };
}

/** For the routes under `/:customerId`. */
export const portalAccess: Access<PortalContext> = {
  authorize: async (request, { database, clock }) => {
    const token = readTokenCookie(request);
    if (!token) throw new ApiError('unauthenticated', 'The Cookie header has no portal token');

    const context = await authenticatePortalToken({ database, now: clock.getNow() }, token);
    if (context.customer.id !== request.params.customerId) {
      throw new ApiError('unauthenticated', 'token does not belong to the customerId of the path');
    }
    await recordVisit(context);
    return context;
  },
};

async function recordVisit(context: PortalContext): Promise<void> {
  const { database, now, link, integration } = context;
  if (link.lastOpenedAt && differenceInMinutes(now, link.lastOpenedAt) < 1) return;
  await database
    .update(portalLinks)
    .set({ lastOpenedAt: now })
    .where(eq(portalLinks.tokenHash, link.tokenHash));
  await recordIntegrationSync(context, integration);
}
