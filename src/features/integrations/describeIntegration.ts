import type { Integration, IntegrationError } from '@/api/generated';
import type { BadgeProps } from '@/components/ui';

const ERROR_EXPLANATIONS: Partial<Record<string, string>> = {
  currency_mismatch: "It used a different currency than your store's.",
  invalid_input: "Some of its data was missing or couldn't be read.",
  not_found: "It referred to a record that isn't here yet.",
  exceeds_applied: 'It refunded more than was paid for the order.',
  id_conflict: 'It changed a payment or refund that was already recorded.',
  payload_too_large: 'It was too large.',
  rate_limited: 'The server was busy, so it has to be sent again.',
};

export function getIntegrationBadge({
  kind,
  enabled,
  status,
  lastSyncAt,
}: Integration): BadgeProps {
  if (!enabled) return { label: 'Off', tone: 'neutral' };
  if (status === 'error') return { label: 'Error', tone: 'danger' };
  if (!lastSyncAt && kind !== 'customer_portal') return { label: 'Needs setup', tone: 'warning' };
  return { label: 'Active', tone: 'success' };
}

export function explainError({ code }: IntegrationError): string {
  return ERROR_EXPLANATIONS[code] ?? "The server couldn't process it.";
}

/** Returns the message for the owner's developer. It never contains the secret key. */
export function formatSetupText({ apiBaseUrl, scriptTag }: Integration): string | undefined {
  if (scriptTag) {
    return `To count visits in Tillside, paste this before </head> on every page of our website:\n\n${scriptTag}`;
  }
  if (!apiBaseUrl) return undefined;
  return [
    "Our online store should send its orders, payments, customers, products and stock to Tillside's storefront API.",
    `API address: ${apiBaseUrl}\nThe secret key follows separately. To test it:`,
    `curl ${apiBaseUrl}/store -H "Authorization: Bearer KEY"`,
    "Every call is described in docs/storefront-api.md, in Tillside's source code.",
  ].join('\n\n');
}
