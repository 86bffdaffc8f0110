import type { Dependencies } from '../../dependencies.ts';
import { STOREFRONT_BASE_PATH } from '../storefront/base-path.ts';
import { buildScriptTag } from '../traffic/analytics-script.ts';
import type { IntegrationDetail } from './schemas.ts';
import type { Integration } from './tables.ts';

/** Adds the last error as one object, and what the owner needs to set the integration up. */
export function describeIntegration<Row extends Integration>(
  integration: Row,
  { configuration: { publicUrl } }: Dependencies,
): Row & IntegrationDetail {
  const { kind, publicKey, lastErrorAt } = integration;
  return {
    ...integration,
    lastError: lastErrorAt && {
      occurredAt: lastErrorAt,
      code: integration.lastErrorCode ?? '',
      message: integration.lastErrorMessage ?? '',
      request: integration.lastErrorRequest ?? '',
    },
    apiBaseUrl: kind === 'storefront_api' ? `${publicUrl}${STOREFRONT_BASE_PATH}` : null,
    scriptTag: publicKey && buildScriptTag(publicUrl, publicKey),
  };
}
