import type { ReactElement } from 'react';

import type { LedgerEntry } from '@/api/generated';
import { SectionHeader, Timeline, type TimelineEntry } from '@/components/ui';
import { joinMetadata, useFormatters } from '@/utils';

import { LEDGER_ENTRY_APPEARANCES } from '../entryAppearances';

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
    const { outcome, ...appearance } = LEDGER_ENTRY_APPEARANCES[entry.type];
    return {
      ...appearance,
      key: entry.id,
      title: `${formatMoney(entry.amount)} ${outcome}`,
      metadata: joinMetadata(
        getCounterpart(entry),
        formatDateTime(entry.createdAt),
        entry.authorName,
      ),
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
