import { useState } from 'react';

import { useIsOnline, type QueryState } from '@/api';
import { useOfflineCustomer, type DocumentEntry } from '@/features/offline';
import { useFormatters } from '@/utils';

import type { DocumentFormValues, DocumentKind, SalesDocument } from '../documentForm';
import { createBlankValues, getCopiedValues, getEntryValues } from '../initialValues';
import { useCustomerDetails } from './useCustomerDetails';

interface ValueSources {
  editedEntry: DocumentEntry | undefined;
  source: QueryState<SalesDocument> | undefined;
  customerId: string | undefined;
}

/** Returns the values that a new document starts with, or undefined while their source loads. */
export function useInitialValues(
  kind: DocumentKind,
  { editedEntry, source, customerId }: ValueSources,
): DocumentFormValues | undefined {
  const today = useFormatters().getToday();
  const isOnline = useIsOnline();
  const customerQuery = useCustomerDetails(customerId);
  const offlineCustomer = useOfflineCustomer(customerId);
  const [initialValues, setInitialValues] = useState<DocumentFormValues>();

  function resolveValues(): DocumentFormValues | undefined {
    if (editedEntry) return getEntryValues(editedEntry, today);
    if (source) return source.data && getCopiedValues(kind, source.data, today);

    const customer = customerQuery.data ?? offlineCustomer ?? null;
    if (!customer && isOnline && customerQuery.isLoading) return undefined;
    return { ...createBlankValues(today), customer };
  }

  // The first result is kept, so that a later change of a source never unmounts the editor.
  const values = initialValues ?? resolveValues();
  if (values !== initialValues) setInitialValues(values);
  return values;
}
