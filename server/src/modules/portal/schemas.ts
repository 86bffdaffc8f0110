import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from '../../http/fields.ts';

export const newPortalLinkSchema = z.object({
  quoteId: idSchema.optional().describe('The link opens this quote instead of the home page.'),
});
export type NewPortalLink = z.infer<typeof newPortalLinkSchema>;

export const portalLinkSchema = z
  .object({ url: z.string().describe('Its fragment is a secret, and is returned only once.') })
  .meta({ id: 'PortalLink' });
export type PortalLink = z.infer<typeof portalLinkSchema>;

export const portalStatusSchema = z
  .object({
    enabled: z.boolean().describe("Whether the store's customer portal is enabled."),
    linkCount: countSchema,
    lastOpenedAt: instantSchema.nullable(),
  })
  .meta({ id: 'PortalStatus' });
export type PortalStatus = z.infer<typeof portalStatusSchema>;
