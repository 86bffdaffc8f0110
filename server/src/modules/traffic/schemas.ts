import { z } from 'zod';
import { countSchema, createTextSchema } from '../../http/fields.ts';

export const siteKeyParamsSchema = z.object({ siteKey: createTextSchema(200) });

export const trafficFiguresSchema = z
  .object({
    isTrafficSetUp: z.boolean().describe('False until the analytics script sends its first event.'),
    visits: countSchema,
    storefrontOrderCount: countSchema.describe('From the date of the first visit on.'),
    conversionRate: z.number().describe('Storefront orders per visit; 0 without visits.'),
    registeredUsers: countSchema,
    liveVisitors: countSchema.describe('Seen in the last 5 minutes, whatever the period.'),
  })
  .meta({ id: 'TrafficFigures' });

export type TrafficFigures = z.infer<typeof trafficFiguresSchema>;
