import type { ReactElement } from 'react';

import { Card } from '@/components/ui';

import type { DocumentForm, DocumentKind } from '../../documentForm';
import type { DocumentTerms } from '../../hooks/useDocumentTerms';
import { AddressRow } from './AddressRow';
import { ExpiryRow } from './ExpiryRow';
import { LocationRow } from './LocationRow';
import { NoteRow } from './NoteRow';

interface DetailsSectionProps {
  kind: DocumentKind;
  form: DocumentForm;
  terms: DocumentTerms;
}

export function DetailsSection({ kind, form, terms }: DetailsSectionProps): ReactElement {
  const { control } = form;
  const { customerDetails, activeLocations, stockLocation } = terms;
  return (
    <Card>
      {kind === 'quote' && <ExpiryRow form={form} />}
      {kind === 'order' && activeLocations.length > 1 && (
        <LocationRow
          control={control}
          locations={activeLocations}
          selectedLocation={stockLocation}
        />
      )}
      <NoteRow control={control} />
      <AddressRow control={control} name="shippingAddress" customer={customerDetails} />
      <AddressRow control={control} name="billingAddress" customer={customerDetails} />
    </Card>
  );
}
