import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { ProposedInvoice } from '@/api/generated';
import { CheckboxRow, FieldError, MetadataText, MoneyField, Text } from '@/components/ui';
import { describeLateness } from '@/features/invoices';
import { preventLineBreaks, useFormatters } from '@/utils';

import type { AssignmentValues } from '../hooks/useAssignmentForm';

interface AssignmentRowProps {
  control: Control<AssignmentValues>;
  invoice: ProposedInvoice;
  amount: number;
  showsCustomer: boolean;
  onToggle: () => void;
}

export function AssignmentRow({
  control,
  invoice,
  amount,
  showsCustomer,
  onToggle,
}: AssignmentRowProps): ReactElement {
  const { id, number, customerName, amountDue, dueDate, daysOverdue } = invoice;
  const { formatInlineDate, formatMoney } = useFormatters();
  const fieldName = `amounts.${id}` as const;
  const customerLine = showsCustomer ? `${customerName}\n` : '';
  const subtitlePrefix = `${customerLine}${formatMoney(amountDue)} due`;

  return (
    <View>
      <CheckboxRow
        title={number}
        subtitle={
          daysOverdue > 0 ? (
            <>
              {subtitlePrefix} ·{' '}
              <Text tone="danger">{preventLineBreaks(describeLateness(daysOverdue))}</Text>
            </>
          ) : (
            `${subtitlePrefix} ${preventLineBreaks(formatInlineDate(dueDate))}`
          )
        }
        checked={amount > 0}
        onPress={onToggle}
        controls={
          <MoneyField
            compact
            className="min-w-[104px]"
            control={control}
            name={fieldName}
            label={`Amount for ${number}`}
          />
        }
      />
      <View className="-mt-1 items-end px-3.5 pb-2">
        {amount === amountDue && <MetadataText tone="success">Will be paid in full</MetadataText>}
        {amount > 0 && amount < amountDue && (
          <MetadataText>{`${formatMoney(amountDue - amount)} will remain due`}</MetadataText>
        )}
        <FieldError control={control} name={fieldName} />
      </View>
    </View>
  );
}
