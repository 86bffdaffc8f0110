import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getInvoiceDocument } from './get-invoice-document.ts';
import { getQuoteDocument } from './get-quote-document.ts';
import { getStatement } from './get-statement.ts';
import { renderPrintableDocument } from './render-printable-document.ts';
import { printableDocumentSchema } from './schemas.ts';

const documentContract = {
  method: 'get',
  access: anyRoleAccess,
  params: idParamsSchema,
  response: printableDocumentSchema,
} as const;

export const printableDocumentRoutes: Route[] = [
  defineRoute({
    ...documentContract,
    path: '/api/quotes/:id/document',
    operationId: 'getQuoteDocument',
    summary: 'Get a quote as its customer sees it, for printing',
    handle: async ({ context, params }) =>
      renderPrintableDocument(context, 'quote', await getQuoteDocument(context, params.id)),
  }),
  defineRoute({
    ...documentContract,
    path: '/api/invoices/:id/document',
    operationId: 'getInvoiceDocument',
    summary: 'Get an invoice as its customer sees it, for printing',
    handle: async ({ context, params }) =>
      renderPrintableDocument(context, 'invoice', await getInvoiceDocument(context, params.id)),
  }),
  defineRoute({
    ...documentContract,
    path: '/api/customers/:id/statement',
    operationId: 'getStatementDocument',
    summary: "Get a customer's statement of open invoices and recent payments, for printing",
    handle: async ({ context, params }) =>
      renderPrintableDocument(context, 'statement', await getStatement(context, params.id)),
  }),
];
