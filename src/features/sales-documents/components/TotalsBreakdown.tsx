import type { ReactElement } from 'react';

import { AmountRow, CardSection, MetadataText } from '@/components/ui';
import { useFormatters } from '@/utils';

import { formatTaxLabel, type Totals } from '../totals';

export interface DocumentAmounts extends Totals {
  discountAmount?: number;
  shippingAmount?: number;
  taxRatePpm?: number;
}

/** Its rows add up to `total`, also for an external order with tax-inclusive prices or a fee. */
export function TotalsBreakdown({ amounts }: { amounts: DocumentAmounts }): ReactElement {
  const { subtotal, discountAmount = 0, shippingAmount = 0, taxRatePpm = 0, tax, total } = amounts;
  const { formatMoney } = useFormatters();
  const remainder = total - (subtotal - discountAmount + shippingAmount);
  const isTaxIncluded = tax > 0 && remainder === 0;
  const adjustment = isTaxIncluded ? 0 : remainder - tax;

  return (
    <CardSection className="gap-1">
      <AmountRow label="Subtotal" amount={subtotal} />
      {discountAmount > 0 && <AmountRow label="Discount" amount={-discountAmount} />}
      {shippingAmount > 0 && <AmountRow label="Shipping" amount={shippingAmount} />}
      {!isTaxIncluded && <AmountRow label={formatTaxLabel(taxRatePpm)} amount={tax} />}
      {adjustment !== 0 && <AmountRow label="Adjustment" amount={adjustment} />}
      <AmountRow isTotal label="Total" amount={total} />
      {isTaxIncluded && <MetadataText>{`The total includes ${formatMoney(tax)} tax`}</MetadataText>}
    </CardSection>
  );
}
