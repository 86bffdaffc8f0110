import type { ApiError } from '@/api';
import type {
  CatalogCustomer,
  CatalogProduct,
  CreateCustomerData,
  GetCustomerResponse,
  CreateOrderData,
  GetOrderResponse,
  CreateQuoteData,
  GetQuoteResponse,
} from '@/api/generated';

export const ENTRY_FORMAT_VERSION = 1;

/** What the editor showed, so that an unsent document can be drawn and reopened without a server. */
export interface DocumentPreview extends Pick<GetOrderResponse, 'subtotal' | 'tax' | 'total'> {
  customer: CatalogCustomer;
  /** One per input line, in the same order. */
  lines: Pick<CatalogProduct, 'name' | 'sku'>[];
}

/** The queue supplies `id`, and takes `expectedTotal` from the preview. */
type Input<Request extends { body: unknown }> = Omit<Request['body'], 'id' | 'expectedTotal'>;

export type Draft =
  | { kind: 'order'; input: Input<CreateOrderData>; preview: DocumentPreview }
  | { kind: 'quote'; input: Input<CreateQuoteData>; preview: DocumentPreview }
  | {
      kind: 'customer';
      input: Input<CreateCustomerData>;
      preview: Pick<CatalogCustomer, 'companyName'>;
    };

export type EntryKind = Draft['kind'];

/** A create returns the same shape as its detail, so its response can fill the detail cache. */
export interface RecordsByKind {
  order: GetOrderResponse;
  quote: GetQuoteResponse;
  customer: GetCustomerResponse;
}

export type CreatedRecord = RecordsByKind[EntryKind];

export type QueueEntry = Draft & {
  formatVersion: typeof ENTRY_FORMAT_VERSION;
  /** The id of the record to create. An edit keeps it, so an entry can never create two records. */
  id: string;
  sequence: number;
  createdAt: number;
  /** `attempted`: a request has started and its result is unknown, so the record may exist. */
  status: 'unattempted' | 'attempted' | 'rejected';
  /** The failure of the last attempt. */
  error: ApiError | null;
};

export type DraftOf<Kind extends EntryKind> = Extract<Draft, { kind: Kind }>;
export type QueueEntryOf<Kind extends EntryKind> = Extract<QueueEntry, { kind: Kind }>;
export type DocumentEntry = QueueEntryOf<'order' | 'quote'>;

export function isEditable(entry: QueueEntry): boolean {
  return entry.status !== 'attempted';
}

/** Returns the unsent customer that `entry` names, which must reach the server first. */
export function findDependency(
  entry: QueueEntry,
  entries: QueueEntry[],
): QueueEntryOf<'customer'> | undefined {
  if (entry.kind === 'customer') return undefined;
  return entries
    .filter((other) => other.kind === 'customer')
    .find((customer) => customer.id === entry.input.customerId);
}

/** Returns `entry` with the total that the server computed, if that is why it was rejected. */
export function applyServerTotal(entry: QueueEntry): DocumentEntry | undefined {
  if (entry.kind === 'customer' || entry.error?.code !== 'total_mismatch') return undefined;
  const { total, tax } = entry.error.details;
  return { ...entry, preview: { ...entry.preview, total: Number(total), tax: Number(tax) } };
}
