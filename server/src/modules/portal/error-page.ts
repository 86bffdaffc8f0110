import type { NextFunction, Request, Response } from 'express';
import type { ApiError } from '../../http/api-error.ts';
import { toApiError } from '../../http/error-handler.ts';
import { idSchema } from '../../http/fields.ts';
import { renderTemplate } from '../printable-documents/templates.ts';
import { getCustomerPath, PORTAL_ASSET_PATH } from './portal-paths.ts';
import { readTokenCookie } from './token-cookie.ts';

interface ErrorPage {
  icon: string;
  heading: string;
  message: string;
  /** `path` is relative to the customer's home page. */
  action?: { label: string; path: string };
}

const HOME_ACTION = { label: 'Go to your account', path: '' };

const ERROR_PAGES = {
  missingToken: {
    icon: 'link-outline',
    heading: 'Open your private link',
    message: 'Use the whole link that the store sent you, in a browser that allows cookies.',
  },
  revokedLink: {
    icon: 'unlink-outline',
    heading: 'This link no longer works',
    message: 'Ask the store for a new one. Your quotes, invoices and messages are still there.',
  },
  disabledPortal: {
    icon: 'pause-circle-outline',
    heading: 'This portal is turned off',
    message: 'Contact the store directly for now. Your link will work again if they turn it on.',
  },
  // The same page for an edited quote and an unknown id, so that it reveals no unsent quote.
  missingQuote: {
    icon: 'document-text-outline',
    heading: "This quote isn't available",
    message: 'The store may be changing it. When they send it again, it appears in your chat.',
    action: { label: 'Open chat', path: '/chat' },
  },
  missingPage: {
    icon: 'search-outline',
    heading: "We can't find this page",
    message: 'The address may be incomplete or out of date.',
    action: HOME_ACTION,
  },
  serverFailure: {
    icon: 'alert-circle-outline',
    heading: 'Something went wrong',
    message: "It's a problem on our side. Try again in a moment.",
    action: HOME_ACTION,
  },
} satisfies Record<string, ErrorPage>;

function selectErrorPage({ code, data }: ApiError, request: Request): ErrorPage {
  if (code === 'unauthenticated') {
    return readTokenCookie(request) ? ERROR_PAGES.revokedLink : ERROR_PAGES.missingToken;
  }
  if (code === 'integration_disabled') return ERROR_PAGES.disabledPortal;
  if (code === 'internal_error') return ERROR_PAGES.serverFailure;
  return data.details?.recordType === 'quote' ? ERROR_PAGES.missingQuote : ERROR_PAGES.missingPage;
}

/** Answers a browser's navigation with a page. A script's request gets the API's JSON error. */
export function sendErrorPage(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent || request.accepts(['json', 'html']) !== 'html') {
    next(error);
    return;
  }
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') response.log.error({ err: error }, 'Request failed');

  const customerId = idSchema.safeParse(request.path.split('/')[1]).data;
  const html = renderTemplate('portal/error', {
    ...selectErrorPage(apiError, request),
    assetPath: PORTAL_ASSET_PATH,
    basePath: customerId && getCustomerPath(customerId),
    needsToken: customerId !== undefined && apiError.code === 'unauthenticated',
  });
  response.status(apiError.status).set('Cache-Control', 'no-store').type('html').send(html);
}
