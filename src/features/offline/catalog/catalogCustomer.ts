import type { CatalogCustomer } from '@/api/generated';

import type { QueueEntryOf } from '../queue/queueEntry';

export function toCatalogCustomer(entry: QueueEntryOf<'customer'>): CatalogCustomer {
  const { name, email, phone, taxExempt } = entry.input;
  return {
    id: entry.id,
    name,
    email: email ?? null,
    phone: phone ?? null,
    companyName: entry.preview.companyName,
    taxExempt: taxExempt ?? false,
  };
}
