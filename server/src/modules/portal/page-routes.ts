import type { z } from 'zod';
import { idParamsSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Exchange, type Route } from '../../http/route.ts';
import { getCustomerBalance } from '../printable-documents/customer-balance.ts';
import { getFormatters } from '../printable-documents/formatters.ts';
import { getStatement } from '../printable-documents/get-statement.ts';
import { renderTemplate } from '../printable-documents/templates.ts';
import { getChatSettings } from './chat-settings.ts';
import { portalAccess, type PortalContext } from './portal-access.ts';
import { getPortalInvoice, listPortalInvoices } from './portal-invoices.ts';
import { getCustomerPath, PORTAL_ASSET_PATH } from './portal-paths.ts';
import { getPortalQuote, listPortalQuotes } from './portal-quotes.ts';

const HOME_INVOICE_COUNT = 5;

interface PageDefinition<Params, Query> {
  path: string;
  templateName: string;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  loadData: (
    input: Exchange & { context: PortalContext; params: Params; query: Query },
  ) => object | Promise<object>;
}

function definePage<Params, Query>({
  templateName,
  loadData,
  ...contract
}: PageDefinition<Params, Query>): Route {
  return defineRoute({
    ...contract,
    method: 'get',
    operationId: `portal/${templateName}`,
    summary: `Render the portal's ${templateName} page`,
    access: portalAccess,
    responseContentType: 'text/html',
    handle: async (input) => {
      const { store, customer } = input.context;
      const paths = { basePath: getCustomerPath(customer.id), assetPath: PORTAL_ASSET_PATH };
      const sharedData = { ...getFormatters(store), ...paths, store, customer };
      const data = { ...sharedData, ...(await loadData(input)) };
      input.response.send(renderTemplate(`portal/${templateName}`, data));
    },
  });
}

export const pageRoutes: Route[] = [
  definePage({
    path: '/:customerId',
    templateName: 'home',
    loadData: async ({ context }) => {
      const [balance, quotePage, invoicePage] = await Promise.all([
        getCustomerBalance(context, context.customer.id),
        listPortalQuotes(context, { onlyOpen: true }),
        listPortalInvoices(context, { filter: 'open' }),
      ]);
      const invoices = invoicePage.items.slice(0, HOME_INVOICE_COUNT);
      return { ...balance, quotes: quotePage.items, invoices };
    },
  }),
  definePage({
    path: '/:customerId/quotes',
    templateName: 'quotes',
    query: pageQuerySchema,
    loadData: ({ context, query }) => listPortalQuotes(context, query),
  }),
  definePage({
    path: '/:customerId/quotes/:id',
    templateName: 'quote',
    params: idParamsSchema,
    loadData: async ({ context, params, request }) => ({
      document: await getPortalQuote(context, params.id),
      hasChanged: 'changed' in request.query,
    }),
  }),
  definePage({
    path: '/:customerId/invoices',
    templateName: 'invoices',
    query: pageQuerySchema,
    loadData: ({ context, query }) => listPortalInvoices(context, query),
  }),
  definePage({
    path: '/:customerId/invoices/:id',
    templateName: 'invoice',
    params: idParamsSchema,
    loadData: async ({ context, params }) => ({
      document: await getPortalInvoice(context, params.id),
    }),
  }),
  definePage({
    path: '/:customerId/statement',
    templateName: 'statement',
    loadData: async ({ context }) => ({
      document: await getStatement(context, context.customer.id),
    }),
  }),
  definePage({
    path: '/:customerId/chat',
    templateName: 'chat',
    loadData: ({ context }) => ({ settings: getChatSettings(context) }),
  }),
];
