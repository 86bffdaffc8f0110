import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const newDeletionRequestSchema = z.object({ id: idSchema });

export const deletionRequestSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    requestedAt: instantSchema,
    status: z.enum(['pending', 'done']),
    dueAt: instantSchema.describe('When a job completes the request, unless an owner has.'),
    completedAt: instantSchema.nullable(),
    blockedReason: z
      .enum(['last_owner'])
      .nullable()
      .describe('Why the request cannot be completed yet.'),
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequestDetail = z.infer<typeof deletionRequestSchema>;

export const deletionRequestPageSchema = createPageSchema(deletionRequestSchema);
