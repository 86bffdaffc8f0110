import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  dateSchema,
  moneySchema,
  periodSchema,
} from '../../http/fields.ts';
import { trafficFiguresSchema } from '../traffic/schemas.ts';

export const metricSchema = z
  .enum(['totalSales', 'grossSales', 'paid', 'outstanding'])
  .meta({ id: 'Metric' });
export type Metric = z.infer<typeof metricSchema>;

export const periodQuerySchema = z.object({
  period: periodSchema,
  referenceDate: dateSchema.optional().describe('A date in the period. By default, today.'),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const resolvedPeriodSchema = z.object({
  period: periodSchema,
  from: calendarDateSchema,
  to: calendarDateSchema,
});
export type ResolvedPeriod = z.infer<typeof resolvedPeriodSchema>;

export const salesFiguresSchema = resolvedPeriodSchema.extend({
  totalSales: moneySchema,
  grossSales: moneySchema,
  paid: moneySchema,
  outstanding: moneySchema,
  orderCount: countSchema,
  unpaidCount: countSchema,
});

export const metricsSchema = salesFiguresSchema
  .extend(trafficFiguresSchema.shape)
  .meta({ id: 'MetricsSnapshot' });

export type MetricsSnapshot = z.infer<typeof metricsSchema>;
