import type { DocumentPreview, DraftOf } from '@/features/offline';

import type { DocumentKind, ValidDocumentValues } from './documentForm';
import type { Totals } from './totals';

type OrderInput = DraftOf<'order'>['input'];
type QuoteInput = DraftOf<'quote'>['input'];

/** In a request, an absent address means the customer's, and null means none. */
function toAddressInput(address: string | null): string | null | undefined {
  return address === null ? undefined : address || null;
}

function toSharedInput(values: ValidDocumentValues): Omit<OrderInput, 'locationId'> {
  return {
    customerId: values.customer.id,
    lines: values.lines.map(({ productId, quantity, unitPrice }) => ({
      productId,
      quantity,
      unitPrice,
    })),
    discountAmount: values.discountAmount ?? 0,
    shippingAmount: values.shippingAmount ?? 0,
    shippingAddress: toAddressInput(values.shippingAddress),
    billingAddress: toAddressInput(values.billingAddress),
    notes: values.notes,
  };
}

export function toOrderInput(values: ValidDocumentValues): OrderInput {
  return { ...toSharedInput(values), locationId: values.locationId ?? undefined };
}

export function toQuoteInput(values: ValidDocumentValues): QuoteInput {
  return { ...toSharedInput(values), expiresAt: values.expiresAt };
}

export function toDraft(
  kind: DocumentKind,
  values: ValidDocumentValues,
  totals: Totals,
): DraftOf<DocumentKind> {
  const lines = values.lines.map(({ name, sku }) => ({ name, sku }));
  const preview: DocumentPreview = { ...totals, customer: values.customer, lines };
  return kind === 'order'
    ? { kind, preview, input: toOrderInput(values) }
    : { kind, preview, input: toQuoteInput(values) };
}
