import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { OrderLine } from '@/api/generated';
import { ActionRow, AmountRow, Card, CardSection, Money, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';
import { formatNumber, joinMetadata, useFormatters } from '@/utils';

import type { SalesDocument } from '../documentForm';
import { formatTaxLabel } from '../totals';

// Keeps the totals and the history of a long document within reach.
const COLLAPSED_LINE_COUNT = 15;

function LineRow({ line }: { line: OrderLine }): ReactElement {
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
export function LinesCard({ document }: { document: SalesDocument }): ReactElement {
  const { lines, subtotal, discountAmount, shippingAmount, taxRatePpm, tax, total } = document;
  const expansion = useDisclosure();
  const visibleLines = expansion.isOpen ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <Card>
      {visibleLines.map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
      {visibleLines.length < lines.length && (
        <ActionRow
          icon="chevron-down-outline"
          label={`Show all ${lines.length} products`}
          onPress={expansion.open}
        />
      )}
      <CardSection className="gap-1">
        <AmountRow label="Subtotal" amount={subtotal} />
        {discountAmount > 0 && <AmountRow label="Discount" amount={-discountAmount} />}
        {shippingAmount > 0 && <AmountRow label="Shipping" amount={shippingAmount} />}
        <AmountRow label={formatTaxLabel(taxRatePpm)} amount={tax} />
        <AmountRow isTotal label="Total" amount={total} />
      </CardSection>
    </Card>
  );
}
