import { randomUUID } from 'node:crypto';

import { createIntegration } from '@/api/generated';

import type { TestStore } from './testStore';

export async function addSiteAnalytics({ client }: TestStore) {
  const body = { id: randomUUID(), kind: 'site_analytics' } as const;
  return (await createIntegration({ client, body })).data;
}
