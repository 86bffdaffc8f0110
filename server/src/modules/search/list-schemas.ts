import { z } from 'zod';
import { createTextSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const searchQuerySchema = createTextSchema(254).describe(
  'Case, accents, punctuation and word order are ignored.',
);

export const searchableListQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
  sort: z
    .enum(['name', 'recent'])
    .optional()
    .describe('`name` unless given. With `query`, names that start with it come first instead.'),
});
export type SearchableListQuery = z.infer<typeof searchableListQuerySchema>;
