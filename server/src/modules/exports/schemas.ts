import { z } from 'zod';

export const exportParamsSchema = z.object({
  recordType: z.enum(['orders', 'invoices', 'payments']).meta({ id: 'ExportRecordType' }),
});

export type ExportRecordType = z.infer<typeof exportParamsSchema>['recordType'];
