import { useWatch } from 'react-hook-form';

import type { GetCustomerResponse } from '@/api/generated';
import { useSession } from '@/features/auth';

import type { DocumentControl, SalesDocument } from '../documentForm';
import { useActiveLocations, type StoreLocation } from './useActiveLocations';
import { useCustomerDetails } from './useCustomerDetails';

export interface DocumentTerms {
  /** Undefined while loading, and for a customer who is unsent or not cached. */
  customerDetails: GetCustomerResponse | undefined;
  taxRatePpm: number;
  activeLocations: StoreLocation[];
  /** The form's `locationId`, or null if that location has been deactivated. */
  chosenLocationId: string | null;
  /** Where an order will reserve stock: the chosen location, else the default one. */
  stockLocation: StoreLocation | undefined;
}

/** Derives what the server will apply to the form's customer and location. */
export function useDocumentTerms(
  control: DocumentControl,
  storedDocument: SalesDocument | undefined,
): DocumentTerms {
  const { store } = useSession();
  const [customer, locationId] = useWatch({ control, name: ['customer', 'locationId'] });
  const customerDetails = useCustomerDetails(customer?.id).data;
  const locations = useActiveLocations();

  const currentTaxRatePpm = (customerDetails ?? customer)?.taxExempt ? 0 : store.taxRatePpm;
  const keepsTaxRate = storedDocument !== undefined && storedDocument.customerId === customer?.id;
  const chosenLocation = locations?.find(({ id }) => id === locationId);

  return {
    customerDetails,
    taxRatePpm: keepsTaxRate ? storedDocument.taxRatePpm : currentTaxRatePpm,
    activeLocations: locations ?? [],
    chosenLocationId: locations && !chosenLocation ? null : locationId,
    stockLocation: chosenLocation ?? locations?.find(({ isDefault }) => isDefault),
  };
}
