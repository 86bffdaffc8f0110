import type { ReactElement } from 'react';

import type { LedgerEntry, LedgerEntryType } from '@/api/generated';
import { SectionHeader, Timeline, type TimelineEntry } from '@/components/ui';
import { joinMetadata, useFormatters } from '@/utils';

interface EntryAppearance extends Pick<TimelineEntry, 'icon' | 'tone'> {
  /** Follows the amount: "$40.00 refunded". */
  outcome: string;
}

const ENTRY_APPEARANCES: Record<LedgerEntryType, EntryAppearance> = {
  allocation: { icon: 'checkmark-circle-outline', tone: 'success', outcome: 'assigned' },
  allocation_reversal: { icon: 'arrow-undo-outline', tone: 'neutral', outcome: 'unassigned' },
  payment_refund: { icon: 'return-down-back-outline', tone: 'warning', outcome: 'refunded' },
  payment_void: { icon: 'close-circle-outline', tone: 'danger', outcome: 'voided' },
  order_refund: { icon: 'return-down-back-outline', tone: 'warning', outcome: 'refunded' },
  write_off: { icon: 'remove-circle-outline', tone: 'warning', outcome: 'written off' },
  write_off_reversal: {
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    outcome: 'write-off reversed',
  },
};

interface HistorySectionProps {
  entries: LedgerEntry[];
  /** Names the other record of an entry: the invoice on a payment, the payment on an invoice. */
  getCounterpart: (entry: LedgerEntry) => string | null;
  /** The record's creation, shown last. */
  openingEntry: TimelineEntry;
  /** An event after which the record cannot change, shown first. */
  closingEntry?: TimelineEntry;
}

export function HistorySection({
  entries,
  getCounterpart,
  openingEntry,
  closingEntry,
}: HistorySectionProps): ReactElement {
  const { formatDateTime, formatMoney } = useFormatters();

  const ledgerEntries = entries.map((entry): TimelineEntry => {
    const { outcome, ...appearance } = ENTRY_APPEARANCES[entry.type];
    return {
      ...appearance,
      key: entry.id,
      title: joinMetadata(`${formatMoney(entry.amount)} ${outcome}`, getCounterpart(entry)),
      metadata: joinMetadata(formatDateTime(entry.createdAt), entry.authorName),
      body: entry.reason,
    };
  });

  return (
    <>
      <SectionHeader title="History" />
      <Timeline
        entries={[...(closingEntry ? [closingEntry] : []), ...ledgerEntries, openingEntry]}
      />
    </>
  );
}
