import { z } from 'zod';
import {
  addressSchema,
  countSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  moneySchema,
  nameSchema,
  versionSchema,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { orderSummarySchema } from '../orders/schemas.ts';
import { quoteSummarySchema } from '../quotes/schemas.ts';
import { searchableListQuerySchema } from '../search/list-schemas.ts';

const MAX_PHONE_LENGTH = 40;

/** Lenient, because staff also record local and internal numbers that no numbering plan lists. */
const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).regex(
  /^[^A-Za-z0-9]*([0-9][^A-Za-z0-9]*){5,17}(([Xx]|[Ee]xt\.?) ?[0-9]{1,6})?$/,
  'must have 5 to 17 digits, and no letters except in an extension',
);

const customerInputSchema = z
  .object({
    name: nameSchema,
    email: emailSchema.nullish(),
    phone: phoneSchema.nullish(),
    companyId: idSchema.nullish(),
    billingAddress: addressSchema.nullish(),
    shippingAddress: addressSchema.nullish(),
    taxExempt: z.boolean().optional(),
  })
  .refine(({ email, phone }) => Boolean(email) || Boolean(phone), {
    path: ['email'],
    error: 'email or phone is required',
  });
export type CustomerInput = z.infer<typeof customerInputSchema>;

export const newCustomerSchema = customerInputSchema
  .safeExtend({ id: idSchema })
  .meta({ id: 'NewCustomer' });
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerUpdateSchema = customerInputSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: 'CustomerUpdate' });
export type CustomerUpdate = z.infer<typeof customerUpdateSchema>;

export const customerListQuerySchema = searchableListQuerySchema.extend({
  companyId: idSchema.optional(),
});
export type CustomerListQuery = z.infer<typeof customerListQuerySchema>;

export const duplicateQuerySchema = z.object({
  email: createTextSchema(254).toLowerCase().optional(),
  phone: createTextSchema(MAX_PHONE_LENGTH).optional(),
  excludedId: idSchema.optional().describe('The customer that is being edited.'),
});
export type DuplicateQuery = z.infer<typeof duplicateQuerySchema>;

export const customerSummarySchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    companyId: z.string().nullable(),
    companyName: z.string().nullable(),
    taxExempt: z.boolean(),
    balance: moneySchema.describe("The amount due over the customer's invoices."),
    createdAt: instantSchema,
  })
  .meta({ id: 'CustomerSummary' });
export type CustomerSummary = z.infer<typeof customerSummarySchema>;

export const customerPageSchema = createPageSchema(customerSummarySchema);

export const duplicateCustomersSchema = z
  .object({ byEmail: customerSummarySchema.nullable(), byPhone: customerSummarySchema.nullable() })
  .meta({ id: 'DuplicateCustomers' });
export type DuplicateCustomers = z.infer<typeof duplicateCustomersSchema>;

/** What a customer, or all contacts of a company, bought and owe. */
export const salesActivitySchema = z.object({
  orderCount: countSchema.describe('Without cancelled orders.'),
  totalSpent: moneySchema.describe('Total sales of all time.'),
  balance: moneySchema,
  recentOrders: z.array(orderSummarySchema).describe('The newest five.'),
  recentQuotes: z.array(quoteSummarySchema).describe('The newest five.'),
});

export const customerSchema = customerSummarySchema
  .extend({
    ...salesActivitySchema.shape,
    billingAddress: z.string().nullable(),
    shippingAddress: z.string().nullable(),
    isGuest: z.boolean(),
    version: countSchema,
  })
  .meta({ id: 'Customer' });
export type CustomerDetail = z.infer<typeof customerSchema>;
