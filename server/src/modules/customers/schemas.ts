import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../http/fields.ts';

export const newCustomerSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    email: emailSchema.nullish(),
    phone: createTextSchema(40).nullish(),
    companyId: idSchema.nullish(),
    billingAddress: addressSchema.nullish(),
    shippingAddress: addressSchema.nullish(),
    taxExempt: z.boolean().optional(),
  })
  .refine(({ email, phone }) => Boolean(email) || Boolean(phone), {
    path: ['email'],
    message: 'email or phone is required',
  })
  .meta({ id: 'NewCustomer' });

export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerSchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    companyId: z.string().nullable(),
    billingAddress: z.string().nullable(),
    shippingAddress: z.string().nullable(),
    taxExempt: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Customer' });
