import { useQuery } from '@tanstack/react-query';

import type { CatalogCustomer } from '@/api/generated';
import { findDuplicateCustomersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useOfflineCustomers, usePendingCustomers } from '@/features/offline';
import { useIsUnavailable } from '@/features/pickers';
import { useDebouncedValue } from '@/hooks';
import { extractDigits, normalizeDigits } from '@/utils';

import { isEmail, isPhone } from '../customerForm';

const DEBOUNCE_DELAY_MS = 400;

export interface DuplicateMatch {
  customer: CatalogCustomer;
  /** Completes "already has this ...". */
  fieldLabel: string;
  isPending: boolean;
}

/** Asks the server, and also compares unsent customers and, without the server, the offline catalog. */
export function useDuplicateCustomers(
  emailText: string,
  phoneText: string,
  excludedId?: string,
): DuplicateMatch[] {
  const typedEmail = useDebouncedValue(emailText.trim().toLowerCase(), DEBOUNCE_DELAY_MS);
  const typedPhone = useDebouncedValue(normalizeDigits(phoneText.trim()), DEBOUNCE_DELAY_MS);
  const email = isEmail(typedEmail) ? typedEmail : undefined;
  const phone = isPhone(typedPhone) ? typedPhone : undefined;
  const duplicates = useQuery({
    ...findDuplicateCustomersOptions({ query: { email, phone, excludedId } }),
    enabled: email !== undefined || phone !== undefined,
    meta: { persist: false },
    gcTime: 0,
  });

  const pendingCustomers = usePendingCustomers();
  const catalogCustomers = useOfflineCustomers();
  const isUnavailable = useIsUnavailable(duplicates);
  const localCustomers = [...pendingCustomers, ...(isUnavailable ? catalogCustomers : [])].filter(
    (customer) => customer.id !== excludedId,
  );
  const byEmail =
    duplicates.data?.byEmail ?? localCustomers.find((customer) => customer.email === email);
  const byPhone =
    duplicates.data?.byPhone ??
    localCustomers.find(
      (customer) => phone && extractDigits(customer.phone ?? '') === extractDigits(phone),
    );

  function toMatches(customer: CatalogCustomer | undefined, fieldLabel: string): DuplicateMatch[] {
    return customer
      ? [{ customer, fieldLabel, isPending: pendingCustomers.includes(customer) }]
      : [];
  }

  if (byEmail?.id === byPhone?.id) return toMatches(byEmail, 'e-mail and phone number');
  return [...toMatches(byEmail, 'e-mail'), ...toMatches(byPhone, 'phone number')];
}
