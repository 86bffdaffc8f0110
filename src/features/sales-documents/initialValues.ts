import type { DocumentEntry } from '@/features/offline';
import { addCalendarDays, type CalendarDate } from '@/utils';

import type { DocumentFormValues, DocumentKind, SalesDocument } from './documentForm';

const DEFAULT_VALIDITY_DAYS = 30;

export function createBlankValues(today: CalendarDate): DocumentFormValues {
  return {
    customer: null,
    lines: [],
    discountAmount: null,
    shippingAmount: null,
    shippingAddress: null,
    billingAddress: null,
    notes: '',
    locationId: null,
    expiresAt: addCalendarDays(today, DEFAULT_VALIDITY_DAYS),
  };
}

/** Leaves out the lines of an external order that have no product. */
export function getStoredValues(document: SalesDocument, today: CalendarDate): DocumentFormValues {
  const { id, name, email, phone, taxExempt } = document.customer;
  return {
    ...createBlankValues(today),
    ...('expiresAt' in document
      ? { expiresAt: document.expiresAt }
      : { locationId: document.locationId }),
    customer: { id, name, email, phone, taxExempt, companyName: null },
    lines: document.lines.flatMap(({ productId, productName, sku, quantity, unitPrice }) =>
      productId === null ? [] : { productId, name: productName, sku, quantity, unitPrice },
    ),
    discountAmount: document.discountAmount || null,
    shippingAmount: document.shippingAmount || null,
    shippingAddress: document.shippingAddress ?? '',
    billingAddress: document.billingAddress ?? '',
    notes: document.notes,
  };
}

/** A duplicated quote keeps all but its date. A reorder drops the discount and the note. */
export function getCopiedValues(
  kind: DocumentKind,
  source: SalesDocument,
  today: CalendarDate,
): DocumentFormValues {
  return {
    ...getStoredValues(source, today),
    ...(kind === 'order' && { discountAmount: null, notes: '' }),
    ...(source.customer.isGuest && { customer: null }),
    shippingAddress: source.shippingAddress,
    billingAddress: source.billingAddress,
    expiresAt: createBlankValues(today).expiresAt,
  };
}

export function getEntryValues(entry: DocumentEntry, today: CalendarDate): DocumentFormValues {
  const { input, preview } = entry;
  return {
    ...createBlankValues(today),
    ...(entry.kind === 'quote'
      ? { expiresAt: entry.input.expiresAt }
      : { locationId: entry.input.locationId ?? null }),
    customer: preview.customer,
    lines: input.lines.map((line, index) => ({
      name: 'Product',
      sku: '',
      ...preview.lines[index],
      ...line,
    })),
    discountAmount: input.discountAmount || null,
    shippingAmount: input.shippingAmount || null,
    shippingAddress: toAddressValue(input.shippingAddress),
    billingAddress: toAddressValue(input.billingAddress),
    notes: input.notes ?? '',
  };
}

/** The inverse of `toAddressInput`. */
function toAddressValue(address: string | null | undefined): string | null {
  return address === undefined ? null : (address ?? '');
}
