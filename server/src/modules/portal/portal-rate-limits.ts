import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import type { PortalContext } from './portal-access.ts';

export const PORTAL_RATE_LIMITS = {
  portal_message: { maxEventCount: 30, windowSeconds: 60 },
  portal_upload: { maxEventCount: 30, windowSeconds: 3600 },
};

/** Counts per customer, so that more links or sockets do not raise the limit. */
export function consumePortalRateLimit(
  context: PortalContext,
  name: keyof typeof PORTAL_RATE_LIMITS,
): Promise<void> {
  const subject = `${context.store.id}:${context.customer.id}`;
  return consumeRateLimit(context, { ...PORTAL_RATE_LIMITS[name], name, subject });
}
