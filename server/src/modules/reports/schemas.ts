import { z } from 'zod';
import { countSchema, moneySchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { chartSchema } from '../charts/schemas.ts';
import { periodQuerySchema, resolvedPeriodSchema, salesFiguresSchema } from '../metrics/schemas.ts';
import { trafficFiguresSchema } from '../traffic/schemas.ts';

export const rankingQuerySchema = periodQuerySchema.extend(pageQuerySchema.shape);
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const productReportQuerySchema = rankingQuerySchema.extend({
  sort: z.enum(['revenue', 'units']).meta({ id: 'ProductReportSort' }).default('revenue'),
});
export type ProductReportQuery = z.infer<typeof productReportQuerySchema>;

export const salesReportSchema = salesFiguresSchema
  .extend({
    discounts: moneySchema,
    refunds: moneySchema.describe("Refunds and write-offs of the period's orders."),
    tax: moneySchema,
    shipping: moneySchema,
    averageOrderValue: moneySchema.nullable(),
    moneyReceived: moneySchema.describe('By the date of the payment.'),
    moneyRefunded: moneySchema.describe('By the date of the refund.'),
    chart: chartSchema,
  })
  .meta({ id: 'SalesReport' });
export type SalesReport = z.infer<typeof salesReportSchema>;

const rankedProductSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sku: z.string(),
    units: countSchema,
    revenue: moneySchema.describe('Line totals, before discounts, tax, shipping and refunds.'),
  })
  .meta({ id: 'RankedProduct' });
export type RankedProduct = z.infer<typeof rankedProductSchema>;

export const productReportSchema = resolvedPeriodSchema
  .extend({ items: z.array(rankedProductSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ProductReport' });
export type ProductReport = z.infer<typeof productReportSchema>;

const rankedCustomerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    orderCount: countSchema,
    totalSales: moneySchema,
    outstanding: moneySchema,
  })
  .meta({ id: 'RankedCustomer' });
export type RankedCustomer = z.infer<typeof rankedCustomerSchema>;

export const customerReportSchema = resolvedPeriodSchema
  .extend({
    customerCount: countSchema.describe('Customers with an order in the period.'),
    newCustomerCount: countSchema.describe('Those whose first order is in the period.'),
    returningCustomerCount: countSchema.describe('Those who also ordered before the period.'),
    items: z.array(rankedCustomerSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'CustomerReport' });
export type CustomerReport = z.infer<typeof customerReportSchema>;

export const trafficReportSchema = resolvedPeriodSchema
  .extend({ ...trafficFiguresSchema.shape, chart: chartSchema })
  .meta({ id: 'TrafficReport' });
export type TrafficReport = z.infer<typeof trafficReportSchema>;

export const reportSummarySchema = salesFiguresSchema
  .extend({
    chart: chartSchema,
    traffic: trafficFiguresSchema,
    topProducts: z.array(rankedProductSchema),
    topCustomers: z.array(rankedCustomerSchema),
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.infer<typeof reportSummarySchema>;
