import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { integrationKind, integrationStatus } from './tables.ts';

const integrationKindSchema = z.enum(integrationKind.enumValues).meta({ id: 'IntegrationKind' });

export const newIntegrationSchema = z
  .object({ id: idSchema, kind: integrationKindSchema })
  .meta({ id: 'NewIntegration' });

export const integrationUpdateSchema = z
  .object({ enabled: z.boolean() })
  .meta({ id: 'IntegrationUpdate' });

const integrationErrorSchema = z
  .object({
    occurredAt: instantSchema,
    code: z.string(),
    message: z.string(),
    request: z.string().describe('The method and the path.'),
  })
  .meta({ id: 'IntegrationError' });

const integrationFields = {
  id: idSchema,
  kind: integrationKindSchema,
  enabled: z.boolean(),
  status: z.enum(integrationStatus.enumValues).describe('The outcome of the latest request.'),
  lastSyncAt: instantSchema.nullable().describe('The latest successful request.'),
  lastError: integrationErrorSchema.nullable().describe('Kept when a later request succeeds.'),
  keySuffix: z.string().nullable().describe('The last characters of the key.'),
  keyCreatedAt: instantSchema.nullable(),
  apiBaseUrl: z.string().nullable().describe('Of `storefront_api`.'),
  scriptTag: z.string().nullable().describe('Of `site_analytics`: the HTML for every page.'),
  createdAt: instantSchema,
};

export const integrationSchema = z.object(integrationFields).meta({ id: 'Integration' });

export const integrationWithKeySchema = z
  .object({
    ...integrationFields,
    key: z
      .string()
      .nullable()
      .describe('Returned only once. Null for `customer_portal` and for a replayed request.'),
  })
  .meta({ id: 'IntegrationWithKey' });

export const integrationPageSchema = createPageSchema(integrationSchema).meta({
  id: 'IntegrationPage',
});

export type NewIntegration = z.infer<typeof newIntegrationSchema>;
export type IntegrationDetail = z.infer<typeof integrationSchema>;
