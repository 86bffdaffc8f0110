import type { ReactElement } from 'react';

import type { QuoteHistoryEntry } from '@/api/generated';
import { SectionHeader, Timeline, type TimelineEntry } from '@/components/ui';
import { joinMetadata, useFormatters } from '@/utils';

import { QUOTE_STATUSES } from '../quoteStatuses';

function describeEntry({
  type,
  authorName,
}: QuoteHistoryEntry): Pick<TimelineEntry, 'title' | 'icon' | 'tone'> {
  if (type === 'created') return { ...QUOTE_STATUSES.in_progress, title: 'Quote created' };
  if (type === 'edited') return { icon: 'create-outline', tone: 'neutral', title: 'Quote edited' };
  const isCustomerAcceptance = type === 'accepted' && authorName === null;
  return {
    ...QUOTE_STATUSES[type],
    title: isCustomerAcceptance ? 'Accepted by the customer' : `Quote ${type}`,
  };
}

export function QuoteHistory({ history }: { history: QuoteHistoryEntry[] }): ReactElement {
  const { formatDateTime } = useFormatters();
  const entries = history.map((entry) => ({
    ...describeEntry(entry),
    key: entry.id,
    metadata: joinMetadata(formatDateTime(entry.createdAt), entry.authorName),
  }));
  return (
    <>
      <SectionHeader title="History" />
      <Timeline entries={entries} />
    </>
  );
}
