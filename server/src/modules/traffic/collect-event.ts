import type { Context } from '../../context.ts';
import { authenticateIntegrationKey } from '../integrations/find-integration.ts';
import { recordIntegrationSync } from '../integrations/integration-status.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import { recordVisitEvent } from './record-visit-event.ts';
import { getOrCreateSalt, hashWithSalt } from './visitor-hash.ts';

export const MAX_EVENTS_PER_MINUTE = 120;

/** Search engines run scripts too. The punctuation keeps phone brands such as Cubot from matching. */
const CRAWLER_PATTERN = /bot[/;)-]|crawler|spider/i;

interface AnalyticsEvent {
  siteKey: string;
  ipAddress: string;
  userAgent: string;
}

export async function collectEvent(
  context: Context,
  { siteKey, ipAddress, userAgent }: AnalyticsEvent,
): Promise<void> {
  const siteContext = await authenticateIntegrationKey(context, 'site_analytics', siteKey);
  if (CRAWLER_PATTERN.test(userAgent)) return;

  const salt = await getOrCreateSalt(siteContext);
  await consumeRateLimit(context, {
    name: 'analytics-event',
    subject: hashWithSalt(salt, ipAddress),
    maxEventCount: MAX_EVENTS_PER_MINUTE,
    windowSeconds: 60,
  });
  await recordVisitEvent(siteContext, hashWithSalt(salt, `${ipAddress} ${userAgent}`));
  await recordIntegrationSync(siteContext, siteContext.integration);
}
