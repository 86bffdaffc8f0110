import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui';
import { useFormatters } from '@/utils';

import type { DocumentControl } from '../../documentForm';

interface AmountErrorProps {
  control: DocumentControl;
  name: 'discountAmount' | 'shippingAmount' | `lines.${number}.unitPrice`;
}

/** The validation message of a compact MoneyField. */
export function AmountError({ control, name }: AmountErrorProps): ReactElement {
  const { formatMoneyInput } = useFormatters();
  const isUnreadable = Number.isNaN(useWatch({ control, name }));
  const message = isUnreadable ? `Enter an amount like ${formatMoneyInput(1250)}` : undefined;
  return <FieldError control={control} name={name} message={message} />;
}
