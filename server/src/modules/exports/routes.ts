import { financeAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import { periodQuerySchema } from '../metrics/schemas.ts';
import { exportParamsSchema } from './schemas.ts';
import { writeExport } from './write-export.ts';

/** A client that stops reading would otherwise hold the export's database connection forever. */
const IDLE_TIMEOUT_MS = 30_000;

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/exports/:recordType',
    operationId: 'exportRecords',
    summary: "Download a period's orders, invoices or payments as CSV",
    access: financeAccess,
    params: exportParamsSchema,
    query: periodQuerySchema,
    responseContentType: 'text/csv',
    handle: async ({ context, params: { recordType }, query, response }) => {
      const { from, to } = await resolvePeriod(context, query);
      response.attachment(`${recordType}_${from}_${to}.csv`).setTimeout(IDLE_TIMEOUT_MS);
      await writeExport(context, { recordType, from, to }, response);
    },
  }),
];
