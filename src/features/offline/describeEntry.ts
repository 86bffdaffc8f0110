import { describeApiError, type ApiError } from '@/api';
import type { BadgeProps, IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { formatCount, joinMetadata, type Formatters } from '@/utils';

import { EntryLockedError } from './queue/OfflineQueue';
import type { EntryKind, QueueEntry } from './queue/queueEntry';
import type { LocalEntry } from './queue/sentEntries';

export const KIND_LABELS: Record<EntryKind, string> = {
  order: 'Order',
  quote: 'Quote',
  customer: 'Customer',
};

interface EntryAppearance {
  icon: IconName;
  tone: Tone;
  badge: BadgeProps;
}

export interface EntrySummary extends EntryAppearance {
  title: string;
  metadata: string;
  amount?: number;
}

const FIELD_REASONS: Partial<Record<string, string>> = {
  customerId: "Your store doesn't have this customer.",
  companyId: 'The company no longer exists.',
  productId: 'One of the products no longer exists.',
  locationId: 'The location is no longer active.',
  expiresAt: 'The expiry date is no longer in the future.',
  email: "The e-mail address isn't valid.",
  phone: "The phone number isn't valid.",
};

function getAppearance({ status, sentAt }: LocalEntry): EntryAppearance {
  function createAppearance(label: string, icon: IconName, tone: Tone): EntryAppearance {
    return { icon, tone, badge: { label, tone } };
  }
  if (sentAt !== undefined) return createAppearance('Synced', 'cloud-done-outline', 'success');
  if (status === 'rejected') return createAppearance('Not sent', 'warning-outline', 'danger');
  return createAppearance('Pending sync', 'cloud-upload-outline', 'neutral');
}

export function summarizeEntry(entry: LocalEntry, { formatTimestamp }: Formatters): EntrySummary {
  const timestamp = formatTimestamp(entry.createdAt);
  if (entry.kind === 'customer') {
    const { name, email, phone } = entry.input;
    return {
      ...getAppearance(entry),
      title: name,
      metadata: joinMetadata(timestamp, email || phone),
    };
  }
  const itemCount = entry.input.lines.reduce((sum, line) => sum + line.quantity, 0);
  return {
    ...getAppearance(entry),
    title: entry.preview.customer.name,
    metadata: joinMetadata(timestamp, formatCount(itemCount, 'item')),
    amount: entry.preview.total,
  };
}

function findFieldReason({ fieldErrors }: ApiError): string | undefined {
  return Object.keys(fieldErrors)
    .map((path) => FIELD_REASONS[path.replace(/.*\./, '')])
    .find((reason) => reason !== undefined);
}

export function describeChangedTotal(total: number, { formatMoney }: Formatters): string {
  return `The tax changed, so the total is now ${formatMoney(total)}.`;
}

/** Returns why the server rejected `entry`, or null if it has not. */
export function describeRejection(entry: QueueEntry, formatters: Formatters): string | null {
  const { status, error, kind } = entry;
  if (status !== 'rejected' || !error) return null;

  switch (error.code) {
    case 'total_mismatch':
      return describeChangedTotal(Number(error.details.total), formatters);
    case 'product_inactive':
      return `${error.details.sku ?? 'One of the products'} is no longer sold.`;
    case 'id_conflict':
      return `Your store already has this ${kind}, without your last changes.`;
    default:
      return findFieldReason(error) ?? describeApiError(error);
  }
}

/** Describes a failure to change the queue on this device. */
export function describeQueueError(error: unknown, kind: EntryKind): string {
  return error instanceof EntryLockedError
    ? `This ${kind} may have reached your store already. Change it once it has synced.`
    : "Couldn't save that on this phone. Free up some storage and try again.";
}
