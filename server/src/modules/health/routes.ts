import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { publicAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Answer after one database round trip',
    access: publicAccess,
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ context }) => {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
