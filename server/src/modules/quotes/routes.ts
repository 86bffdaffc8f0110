import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { countQuotes } from './count-quotes.ts';
import { createQuote } from './create-quote.ts';
import { listExpiringQuotes } from './expiring-quotes.ts';
import { getQuote } from './get-quote.ts';
import { listQuotes } from './list-quotes.ts';
import { acceptQuote, cancelQuote, convertQuote, sendQuote } from './quote-transitions.ts';
import {
  conversionInputSchema,
  newQuoteSchema,
  quoteCountsSchema,
  quoteListQuerySchema,
  quotePageSchema,
  quoteSchema,
  quoteUpdateSchema,
  transitionInputSchema,
} from './schemas.ts';
import { updateQuote } from './update-quote.ts';

const singleQuoteContract = {
  access: anyRoleAccess,
  params: idParamsSchema,
  response: quoteSchema,
};

export const quoteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/quotes',
    operationId: 'listQuotes',
    summary: 'List quotes, newest first',
    access: anyRoleAccess,
    query: quoteListQuerySchema,
    response: quotePageSchema,
    handle: ({ context, query }) => listQuotes(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/quotes/expiring',
    operationId: 'listExpiringQuotes',
    summary: 'List the open quotes that are about to expire, soonest first',
    access: anyRoleAccess,
    query: pageQuerySchema,
    response: quotePageSchema,
    handle: ({ context, query }) => listExpiringQuotes(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/api/quotes/counts',
    operationId: 'countQuotes',
    summary: 'Count and sum the quotes of each status, and those about to expire',
    access: anyRoleAccess,
    response: quoteCountsSchema,
    handle: ({ context }) => countQuotes(context),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'get',
    path: '/api/quotes/:id',
    operationId: 'getQuote',
    summary: 'Get a quote',
    handle: ({ context, params }) => getQuote(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/quotes',
    operationId: 'createQuote',
    summary: 'Create a quote',
    access: anyRoleAccess,
    body: newQuoteSchema,
    response: quoteSchema,
    status: 201,
    handle: ({ context, body }) => createQuote(context, body),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'put',
    path: '/api/quotes/:id',
    operationId: 'updateQuote',
    summary: "Replace a quote's content; a sent quote returns to in_progress",
    body: quoteUpdateSchema,
    handle: ({ context, params, body }) => updateQuote(context, params.id, body),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'post',
    path: '/api/quotes/:id/send',
    operationId: 'sendQuote',
    summary: "Mark a quote as sent, and post it in the customer's chat",
    body: transitionInputSchema,
    handle: ({ context, params, body }) => sendQuote(context, params.id, body),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'post',
    path: '/api/quotes/:id/accept',
    operationId: 'acceptQuote',
    summary: 'Mark a sent quote as accepted',
    body: transitionInputSchema,
    handle: ({ context, params, body }) => acceptQuote(context, params.id, body),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'post',
    path: '/api/quotes/:id/convert',
    operationId: 'convertQuote',
    summary: 'Create an order from a sent or accepted quote',
    body: conversionInputSchema,
    handle: ({ context, params, body }) => convertQuote(context, params.id, body),
  }),
  defineRoute({
    ...singleQuoteContract,
    method: 'post',
    path: '/api/quotes/:id/cancel',
    operationId: 'cancelQuote',
    summary: 'Cancel an open quote',
    body: transitionInputSchema,
    handle: ({ context, params, body }) => cancelQuote(context, params.id, body),
  }),
];
