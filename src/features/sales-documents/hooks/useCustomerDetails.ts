import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GetCustomerResponse } from '@/api/generated';
import { getCustomerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePendingCustomers } from '@/features/offline';

/** Loads a customer's current addresses and tax exemption, unless the customer is still unsent. */
export function useCustomerDetails(id: string | undefined): UseQueryResult<GetCustomerResponse> {
  const isUnsent = usePendingCustomers().some((customer) => customer.id === id);
  return useQuery({
    ...getCustomerOptions({ path: { id: id ?? '' } }),
    enabled: id !== undefined && !isUnsent,
  });
}
