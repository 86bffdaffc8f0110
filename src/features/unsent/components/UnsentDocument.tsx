import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountHeader, Avatar, Card, Row } from '@/components/ui';
import {
  findDependency,
  getEntryHref,
  getRecordHref,
  summarizeEntry,
  useUnsentEntries,
  type DocumentEntry,
} from '@/features/offline';
import { InternalNote, LinesCard } from '@/features/sales-documents';
import { joinMetadata, useFormatters } from '@/utils';

interface DocumentProps {
  entry: DocumentEntry;
}

function CustomerCard({ entry }: DocumentProps): ReactElement {
  const { id, name, email, phone } = entry.preview.customer;
  const isUnsent = findDependency(entry, useUnsentEntries()) !== undefined;
  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={email ?? phone}
        onPress={() => router.push(isUnsent ? getEntryHref(id) : getRecordHref('customer', id))}
      />
      {entry.input.shippingAddress ? (
        <Row
          icon="location-outline"
          tone="neutral"
          title="Ship to"
          subtitle={entry.input.shippingAddress}
        />
      ) : null}
    </Card>
  );
}

function EntryLinesCard({ entry: { input, preview } }: DocumentProps): ReactElement {
  const lines = input.lines.map((line, index) => ({
    ...line,
    productName: preview.lines[index]?.name ?? 'Product',
    sku: preview.lines[index]?.sku ?? '',
    lineTotal: line.quantity * line.unitPrice,
  }));
  return <LinesCard document={{ ...input, ...preview, lines }} />;
}

export function UnsentDocument({ entry }: DocumentProps): ReactElement {
  const formatters = useFormatters();
  const metadata = joinMetadata(
    formatters.formatDateTime(entry.createdAt),
    entry.kind === 'quote' && `Expires ${formatters.formatInlineDate(entry.input.expiresAt)}`,
  );

  return (
    <>
      <Card padded>
        <AmountHeader
          amount={entry.preview.total}
          badge={summarizeEntry(entry, formatters).badge}
          metadata={metadata}
        />
      </Card>
      <InternalNote text={entry.input.notes ?? ''} />
      <CustomerCard entry={entry} />
      <EntryLinesCard entry={entry} />
    </>
  );
}
