import { z } from 'zod';
import { calendarDateSchema } from '../../http/fields.ts';

const intervalSchema = z
  .enum(['hour', 'day', 'week', 'month', 'year'])
  .meta({ id: 'ChartInterval' });
export type ChartInterval = z.infer<typeof intervalSchema>;

const pointSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    hour: z.int32().nullable().describe('0 to 23, when the interval is `hour`.'),
    value: z
      .number()
      .nullable()
      .describe('Null in the future, and for a leap day this year lacks.'),
    previousValue: z.number().nullable().describe('A year earlier. Null without a counterpart.'),
  })
  .meta({ id: 'ChartPoint' });
export type ChartPoint = z.infer<typeof pointSchema>;

const comparisonSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    value: z.number(),
    growthRate: z.number().nullable().describe('0.12 is 12% up. Null when `value` is 0.'),
  })
  .meta({ id: 'YearComparison', description: 'The same elapsed days, a year earlier.' });
export type YearComparison = z.infer<typeof comparisonSchema>;

export const chartSchema = z
  .object({
    interval: intervalSchema,
    points: z.array(pointSchema),
    comparison: comparisonSchema.nullable(),
  })
  .meta({ id: 'Chart' });
export type Chart = z.infer<typeof chartSchema>;
