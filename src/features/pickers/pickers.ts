import { useCallback } from 'react';

import type { CatalogCustomer, CatalogProduct, CompanySummary } from '@/api/generated';

import { createPicker } from './createPicker';

export type CompanyChoice = Pick<CompanySummary, 'id' | 'name'>;

interface CustomerPickerOptions {
  /** Leaves out customers that the server does not have yet. */
  excludePending?: boolean;
}

export const customerPicker = createPicker<CatalogCustomer>('/pick-customer');
export const companyPicker = createPicker<CompanyChoice>('/pick-company');
const productPicker = createPicker<CatalogProduct[]>('/pick-products');

const { useOpen: useOpenCustomerPicker } = customerPicker;
const { useOpen: useOpenProductPicker } = productPicker;

export const { useRequest: useCustomerRequest } = customerPicker;
export const { useRequest: useProductRequest } = productPicker;
export const { useRequest: useCompanyRequest, useOpen: usePickCompany } = companyPicker;

/** The returned function resolves to null when the picker is closed. */
export function usePickCustomer(): (
  options?: CustomerPickerOptions,
) => Promise<CatalogCustomer | null> {
  const openPicker = useOpenCustomerPicker();
  return useCallback(
    (options) => openPicker(options?.excludePending ? { excludePending: 'true' } : undefined),
    [openPicker],
  );
}

/** The returned function resolves to an empty array when the picker is closed. */
export function usePickProducts(): () => Promise<CatalogProduct[]> {
  const openPicker = useOpenProductPicker();
  return useCallback(async () => (await openPicker()) ?? [], [openPicker]);
}
