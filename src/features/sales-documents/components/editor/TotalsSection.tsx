import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { AmountRow, Card, MoneyField, MoneyFieldError, TextLink, ValueRow } from '@/components/ui';

import type { DocumentControl } from '../../documentForm';
import { useLiveTotals } from '../../hooks/useLiveTotals';
import { formatTaxLabel } from '../../totals';

interface AdjustmentRowProps {
  control: DocumentControl;
  name: 'discountAmount' | 'shippingAmount';
  label: string;
}

function AdjustmentRow(props: AdjustmentRowProps): ReactElement {
  return (
    <>
      <ValueRow label={props.label} value={<MoneyField compact {...props} />} />
      <MoneyFieldError control={props.control} name={props.name} />
    </>
  );
}

interface TotalsSectionProps {
  control: DocumentControl;
  taxRatePpm: number;
}

export function TotalsSection({ control, taxRatePpm }: TotalsSectionProps): ReactElement {
  const { subtotal, tax } = useLiveTotals(control, taxRatePpm);
  const { defaultValues } = useFormState({ control });
  const [showsAdjustments, setShowsAdjustments] = useState(
    Boolean(defaultValues?.discountAmount || defaultValues?.shippingAmount),
  );

  return (
    <Card padded>
      <AmountRow label="Subtotal" amount={subtotal} />
      {showsAdjustments ? (
        <>
          <AdjustmentRow control={control} name="discountAmount" label="Discount" />
          <AdjustmentRow control={control} name="shippingAmount" label="Shipping" />
        </>
      ) : (
        <ValueRow
          label="Discount and shipping"
          value={
            <TextLink
              label="Add"
              accessibilityLabel="Add discount and shipping"
              onPress={() => setShowsAdjustments(true)}
            />
          }
        />
      )}
      <AmountRow label={formatTaxLabel(taxRatePpm)} amount={tax} />
    </Card>
  );
}
