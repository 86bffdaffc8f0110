import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { OrderLine } from '@/api/generated';
import { ActionRow, Card, Money, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';
import { formatNumber, joinMetadata, useFormatters } from '@/utils';

import { TotalsBreakdown, type DocumentAmounts } from './TotalsBreakdown';

// Keeps the totals and the history of a long document within reach.
const COLLAPSED_LINE_COUNT = 15;

type DisplayedLine = Pick<
  OrderLine,
  'productId' | 'productName' | 'sku' | 'quantity' | 'unitPrice' | 'lineTotal'
>;

interface LinesCardProps {
  document: DocumentAmounts & { lines: DisplayedLine[] };
}

function LineRow({ line }: { line: DisplayedLine }): ReactElement {
  const { productId, productName, sku, quantity, unitPrice, lineTotal } = line;
  const { formatMoney } = useFormatters();
  return (
    <Row
      title={productName}
      subtitle={joinMetadata(`${formatNumber(quantity)} × ${formatMoney(unitPrice)}`, sku)}
      trailing={<Money amount={lineTotal} />}
      hasChevron={false}
      onPress={productId === null ? undefined : () => router.push(`/products/${productId}`)}
    />
  );
}

/** The lines and the totals of an order or a quote. */
export function LinesCard({ document }: LinesCardProps): ReactElement {
  const { lines } = document;
  const expansion = useDisclosure();
  const visibleLines = expansion.isOpen ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <Card>
      {visibleLines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      {visibleLines.length < lines.length && (
        <ActionRow
          icon="chevron-down-outline"
          label={`Show all ${lines.length} products`}
          onPress={expansion.open}
        />
      )}
      <TotalsBreakdown amounts={document} />
    </Card>
  );
}
