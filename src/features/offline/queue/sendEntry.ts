import { createCustomer, createOrder, createQuote } from '@/api/generated';

import type { CreatedRecord, QueueEntry } from './queueEntry';

export async function sendEntry(entry: QueueEntry, signal: AbortSignal): Promise<CreatedRecord> {
  const { id } = entry;
  if (entry.kind === 'customer') {
    return (await createCustomer({ body: { ...entry.input, id }, signal })).data;
  }
  const expectedTotal = entry.preview.total;
  if (entry.kind === 'order') {
    return (await createOrder({ body: { ...entry.input, id, expectedTotal }, signal })).data;
  }
  return (await createQuote({ body: { ...entry.input, id, expectedTotal }, signal })).data;
}
