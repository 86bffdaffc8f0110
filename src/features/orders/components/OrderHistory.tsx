import type { ReactElement } from 'react';

import type { Order } from '@/api/generated';
import { SectionHeader, Timeline } from '@/components/ui';
import { useDisclosure } from '@/hooks';
import { joinMetadata, useFormatters } from '@/utils';

import { describeHistoryEntry } from '../describeHistoryEntry';
import { AddNoteSheet } from './AddNoteSheet';

export function OrderHistory({ order }: { order: Order }): ReactElement {
  const formatters = useFormatters();
  const noteSheet = useDisclosure();
  const entries = order.history.map((entry) => ({
    ...describeHistoryEntry(entry, order.source, formatters),
    key: `${entry.type}-${entry.id}`,
    metadata: joinMetadata(formatters.formatDateTime(entry.createdAt), entry.authorName),
    body: entry.text,
  }));

  return (
    <>
      <SectionHeader
        title="Notes and history"
        action={{ label: 'Add note', onPress: noteSheet.open }}
      />
      <Timeline entries={entries} />
      {noteSheet.isOpen && <AddNoteSheet orderId={order.id} onClose={noteSheet.close} />}
    </>
  );
}
