import { z } from 'zod';

import type { NewCompany } from '@/api/generated';
import { zNewCompany } from '@/api/generated/zod.gen';
import { normalizeDigits } from '@/utils';

type CompanyInput = Omit<NewCompany, 'id'>;

function isPaymentTerms(text: string): boolean {
  return /^\d*$/.test(text) && zNewCompany.shape.paymentTermsDays.safeParse(Number(text)).success;
}

export const companyFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  taxId: z.string().trim(),
  paymentTermsDays: z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .refine(isPaymentTerms, 'Enter 0 to 365 days'),
});

export type CompanyFormValues = z.infer<typeof companyFormSchema>;

export function toCompanyFormValues({
  name,
  taxId,
  paymentTermsDays,
}: CompanyInput): CompanyFormValues {
  return { name, taxId: taxId ?? '', paymentTermsDays: String(paymentTermsDays ?? '') };
}

export function toCompanyInput({ name, taxId, paymentTermsDays }: CompanyFormValues): CompanyInput {
  return {
    name,
    taxId: taxId || null,
    paymentTermsDays: paymentTermsDays === '' ? null : Number(paymentTermsDays),
  };
}
