import { z } from 'zod';
import {
  countSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { customerSummarySchema, salesActivitySchema } from '../customers/schemas.ts';

const companyInputSchema = z.object({
  name: nameSchema,
  taxId: createTextSchema(60).nullish(),
  paymentTermsDays: z.int().min(0).max(365).nullish().describe("If absent, the store's terms."),
});
export type CompanyInput = z.infer<typeof companyInputSchema>;

export const newCompanySchema = companyInputSchema
  .extend({ id: idSchema })
  .meta({ id: 'NewCompany' });
export type NewCompany = z.infer<typeof newCompanySchema>;

export const companyUpdateSchema = companyInputSchema
  .extend({ version: versionSchema })
  .meta({ id: 'CompanyUpdate' });
export type CompanyUpdate = z.infer<typeof companyUpdateSchema>;

export const companySummarySchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    taxId: z.string().nullable(),
    contactCount: countSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'CompanySummary' });
export type CompanySummary = z.infer<typeof companySummarySchema>;

export const companyPageSchema = createPageSchema(companySummarySchema);

export const companySchema = companySummarySchema
  .extend({
    ...salesActivitySchema.shape,
    paymentTermsDays: countSchema.nullable().describe("Null means the store's terms."),
    contacts: z.array(customerSummarySchema).describe('The first page of its customers, by name.'),
    version: countSchema,
  })
  .meta({ id: 'Company' });
export type CompanyDetail = z.infer<typeof companySchema>;
