import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountHeader, AmountRow, Avatar, Card, CardSection, Money, Row } from '@/components/ui';
import {
  findDependency,
  getEntryHref,
  getRecordHref,
  summarizeEntry,
  useUnsentEntries,
  type DocumentEntry,
} from '@/features/offline';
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

function LinesCard({ entry: { input, preview } }: DocumentProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Card>
      {input.lines.map(({ quantity, unitPrice }, index) => (
        <Row
          key={index}
          title={preview.lines[index]?.name ?? 'Product'}
          subtitle={joinMetadata(
            `${quantity} × ${formatMoney(unitPrice)}`,
            preview.lines[index]?.sku,
          )}
          trailing={<Money amount={quantity * unitPrice} />}
        />
      ))}
      <CardSection className="gap-1">
        <AmountRow label="Subtotal" amount={preview.subtotal} />
        {input.discountAmount ? (
          <AmountRow label="Discount" amount={-input.discountAmount} />
        ) : null}
        {input.shippingAmount ? <AmountRow label="Shipping" amount={input.shippingAmount} /> : null}
        <AmountRow label="Tax" amount={preview.tax} />
        <AmountRow label="Total" amount={preview.total} isTotal />
      </CardSection>
    </Card>
  );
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
      <CustomerCard entry={entry} />
      <LinesCard entry={entry} />
      {entry.input.notes ? (
        <Card>
          <Row
            icon="create-outline"
            tone="neutral"
            title="Internal note"
            subtitle={entry.input.notes}
          />
        </Card>
      ) : null}
    </>
  );
}
