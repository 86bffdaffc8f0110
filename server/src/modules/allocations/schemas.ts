import { z } from 'zod';
import { idSchema, moneySchema, positiveAmountSchema } from '../../http/fields.ts';
import { invoiceSummarySchema } from '../invoices/schemas.ts';
import { paymentSummarySchema } from '../payments/schemas.ts';

const MAX_ALLOCATION_COUNT = 500;

export const newAllocationSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    allocations: z
      .array(z.object({ invoiceId: idSchema, amount: positiveAmountSchema }))
      .min(1)
      .max(MAX_ALLOCATION_COUNT),
  })
  .meta({ id: 'NewAllocation' });
export type NewAllocation = z.infer<typeof newAllocationSchema>;

export const allocationProposalSchema = z
  .object({
    payment: paymentSummarySchema,
    strategy: z.enum(['exact_match', 'oldest_first']),
    invoices: z
      .array(
        invoiceSummarySchema
          .extend({ proposedAmount: moneySchema })
          .meta({ id: 'ProposedInvoice' }),
      )
      .describe('An exact match, then the other open invoices by due date.'),
    hasMoreInvoices: z.boolean(),
  })
  .meta({ id: 'AllocationProposal' });
export type AllocationProposal = z.infer<typeof allocationProposalSchema>;
