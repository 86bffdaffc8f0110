import { z } from 'zod';

import type { NewCustomer } from '@/api/generated';
import { zNewCustomer } from '@/api/generated/zod.gen';
import { normalizeDigits } from '@/utils';

export type CustomerInput = Omit<NewCustomer, 'id'>;

export function isEmail(text: string): boolean {
  return zNewCustomer.shape.email.safeParse(text).success;
}

export function isPhone(text: string): boolean {
  return zNewCustomer.shape.phone.safeParse(text).success;
}

export const customerFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name'),
    email: z
      .string()
      .trim()
      .toLowerCase()
      .refine((text) => text === '' || isEmail(text), 'Enter an e-mail like name@example.com'),
    phone: z
      .string()
      .trim()
      .overwrite(normalizeDigits)
      .refine((text) => text === '' || isPhone(text), 'Enter a phone number with 5 to 17 digits'),
    companyId: z.string().nullable(),
    companyName: z.string().nullable(),
    shippingAddress: z.string().trim(),
    billsToShippingAddress: z.boolean(),
    billingAddress: z.string().trim(),
    taxExempt: z.boolean(),
  })
  .refine(({ email, phone }) => email !== '' || phone !== '', {
    path: ['email'],
    message: 'Enter an e-mail or a phone number',
  });

export type CustomerFormValues = z.infer<typeof customerFormSchema>;

export function toCustomerFormValues(
  customer: Partial<CustomerInput> & { companyName?: string | null },
): CustomerFormValues {
  const shippingAddress = customer.shippingAddress ?? '';
  const billingAddress = customer.billingAddress ?? '';
  return {
    name: customer.name ?? '',
    email: customer.email ?? '',
    phone: customer.phone ?? '',
    companyId: customer.companyId ?? null,
    companyName: customer.companyName ?? null,
    shippingAddress,
    billsToShippingAddress: billingAddress === shippingAddress,
    billingAddress,
    taxExempt: customer.taxExempt ?? false,
  };
}

export function toCustomerInput(values: CustomerFormValues): Required<CustomerInput> {
  const billingAddress = values.billsToShippingAddress
    ? values.shippingAddress
    : values.billingAddress;
  return {
    name: values.name,
    email: values.email || null,
    phone: values.phone || null,
    companyId: values.companyId,
    shippingAddress: values.shippingAddress || null,
    billingAddress: billingAddress || null,
    taxExempt: values.taxExempt,
  };
}

/** Puts the text of a search that found nobody into the field that it looks like. */
export function parseSearchText(searchText = ''): Partial<CustomerInput> {
  const text = searchText.trim();
  if (isEmail(text)) return { email: text };
  return isPhone(text) ? { phone: text } : { name: text };
}
