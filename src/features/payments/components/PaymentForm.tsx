import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Invoice, Receivable } from '@/api/generated';
import { FormBody } from '@/components/layout';
import {
  Card,
  ChipField,
  DateField,
  MoneyField,
  PickerField,
  Row,
  TextField,
} from '@/components/ui';
import { PAYMENT_METHODS } from '@/features/ledger';
import { SubmitBar } from '@/features/navigation';
import { usePickCustomer } from '@/features/pickers';
import { formatCount, joinMetadata, useFormatters, type Formatters } from '@/utils';

import { usePaymentForm, type PaymentTarget } from '../hooks/usePaymentForm';

const METHOD_OPTIONS = PAYMENT_METHODS.map(({ name }) => ({ value: name, label: name }));
const MAX_REFERENCE_LENGTH = 200;

function describeBalance(
  { amountDue, openCount }: Receivable,
  { formatMoney }: Formatters,
): string {
  return openCount > 0
    ? `Owes ${formatMoney(amountDue)} on ${formatCount(openCount, 'invoice')}`
    : 'Owes nothing';
}

function describeOutcome(
  { number, amountDue }: Invoice,
  amount: number,
  { formatMoney }: Formatters,
): string {
  if (amount < amountDue) return `${formatMoney(amountDue - amount)} will remain due`;
  if (amount > amountDue)
    return `${formatMoney(amount - amountDue)} more than is due will stay unapplied`;
  return `${number} will be paid in full`;
}

export function PaymentForm(target: PaymentTarget): ReactElement {
  const { invoice } = target;
  const { form, receivable, isSaving, submitForm } = usePaymentForm(target);
  const { control } = form;
  const [customerName, amount] = useWatch({ control, name: ['customerName', 'amount'] });
  const formatters = useFormatters();
  const pickCustomer = usePickCustomer();

  async function changeCustomer(): Promise<void> {
    const customer = await pickCustomer({ excludePending: true });
    if (!customer) return;
    form.setValue('customerName', customer.name);
    form.setValue('customerId', customer.id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save payment"
          offlineAction="record payments"
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {invoice ? (
        <Card>
          <Row
            icon="reader-outline"
            tone="info"
            title={customerName}
            subtitle={joinMetadata(
              invoice.number,
              `${formatters.formatMoney(invoice.amountDue)} due`,
            )}
          />
        </Card>
      ) : (
        <PickerField
          control={control}
          name="customerId"
          label="Customer"
          icon="person-outline"
          placeholder="Choose a customer"
          valueText={customerName || null}
          hint={receivable && describeBalance(receivable, formatters)}
          onPress={changeCustomer}
        />
      )}
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={invoice && describeOutcome(invoice, amount || 0, formatters)}
      />
      <DateField
        control={control}
        name="receivedAt"
        label="Date received"
        maximumDate={formatters.getToday()}
      />
      <ChipField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <TextField
        control={control}
        name="reference"
        label="Reference (optional)"
        placeholder="Check or transfer number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_REFERENCE_LENGTH}
      />
    </FormBody>
  );
}
