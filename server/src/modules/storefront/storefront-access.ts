import { readBearerToken } from '../../http/access.ts';
import { toApiError } from '../../http/error-handler.ts';
import type { Access } from '../../http/route.ts';
import {
  authenticateIntegrationKey,
  type IntegrationContext,
} from '../integrations/find-integration.ts';
import {
  recordIntegrationError,
  recordIntegrationSync,
} from '../integrations/integration-status.ts';

/** Authenticates by the storefront key, and records each request's outcome on the integration. */
export const storefrontAccess: Access<IntegrationContext> = {
  securityScheme: 'storefrontKey',
  authorize: (request, { database, clock }) =>
    authenticateIntegrationKey(
      { database, now: clock.getNow() },
      'storefront_api',
      readBearerToken(request),
    ),
  onSuccess: (context) => recordIntegrationSync(context, context.integration),
  onFailure: (context, { method, path }, error) =>
    recordIntegrationError(context, context.integration, {
      request: `${method} ${path}`,
      error: toApiError(error),
    }),
};
