import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { periodQuerySchema } from '../metrics/schemas.ts';
import { getCustomerReport } from './get-customer-report.ts';
import { getProductReport } from './get-product-report.ts';
import { getReportSummary } from './get-report-summary.ts';
import { getSalesReport } from './get-sales-report.ts';
import { getTrafficReport } from './get-traffic-report.ts';
import {
  customerReportSchema,
  productReportQuerySchema,
  productReportSchema,
  rankingQuerySchema,
  reportSummarySchema,
  salesReportSchema,
  trafficReportSchema,
} from './schemas.ts';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/reports',
    operationId: 'getReportSummary',
    summary: 'Get the main figures of all four reports',
    access: anyRoleAccess,
    query: periodQuerySchema,
    response: reportSummarySchema,
    handle: ({ context, query }) => getReportSummary(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/reports/sales',
    operationId: 'getSalesReport',
    summary: "Break down a period's sales",
    access: anyRoleAccess,
    query: periodQuerySchema,
    response: salesReportSchema,
    handle: ({ context, query }) => getSalesReport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/reports/products',
    operationId: 'getProductReport',
    summary: 'Rank products by revenue or units sold',
    access: anyRoleAccess,
    query: productReportQuerySchema,
    response: productReportSchema,
    handle: ({ context, query }) => getProductReport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/reports/customers',
    operationId: 'getCustomerReport',
    summary: 'Rank customers by total sales, and count new and returning ones',
    access: anyRoleAccess,
    query: rankingQuerySchema,
    response: customerReportSchema,
    handle: ({ context, query }) => getCustomerReport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/reports/traffic',
    operationId: 'getTrafficReport',
    summary: "Get a period's site visits, conversion rate and registrations",
    access: anyRoleAccess,
    query: periodQuerySchema,
    response: trafficReportSchema,
    handle: ({ context, query }) => getTrafficReport(context, query),
  }),
];
