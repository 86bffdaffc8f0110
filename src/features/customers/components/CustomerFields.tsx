import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { Card, PickerField, SectionHeader, SwitchField, TextField } from '@/components/ui';
import { usePickCompany, type CompanyChoice } from '@/features/pickers';

import type { CustomerFormValues } from '../customerForm';

const ADDRESS_INPUT_PROPS = {
  multiline: true,
  autoCapitalize: 'words',
  autoComplete: 'off',
  maxLength: 1000,
} as const;

// Autofill is off, because it would offer the user's own details rather than the customer's.
const CONTACT_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
} as const;

interface FormProps {
  form: UseFormReturn<CustomerFormValues>;
}

function CompanyField({ form }: FormProps): ReactElement {
  const pickCompany = usePickCompany();
  const companyName = useWatch({ control: form.control, name: 'companyName' });

  function setCompany(company: CompanyChoice | null): void {
    form.setValue('companyId', company?.id ?? null, { shouldDirty: true, shouldValidate: true });
    form.setValue('companyName', company?.name ?? null, { shouldDirty: true });
  }

  return (
    <PickerField
      control={form.control}
      name="companyId"
      label="Company (optional)"
      icon="business-outline"
      placeholder="No company"
      valueText={companyName}
      onPress={() => pickCompany().then((company) => company && setCompany(company))}
      onClear={() => setCompany(null)}
    />
  );
}

export function CustomerFields({
  form,
  duplicateNotices,
}: FormProps & { duplicateNotices: ReactNode }): ReactElement {
  const { control, trigger } = form;
  const [phone, billsToShippingAddress] = useWatch({
    control,
    name: ['phone', 'billsToShippingAddress'],
  });
  const { isSubmitted } = useFormState({ control });

  // A phone number also resolves the error that is shown under the e-mail field.
  useEffect(() => {
    if (isSubmitted) void trigger('email');
  }, [phone, isSubmitted, trigger]);

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={200}
        {...CONTACT_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        maxLength={254}
        {...CONTACT_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        icon="call-outline"
        hint="An e-mail or a phone number is enough."
        keyboardType="phone-pad"
        maxLength={40}
        {...CONTACT_INPUT_PROPS}
      />
      {duplicateNotices}
      <CompanyField form={form} />

      <SectionHeader title="Shipping and billing" className="mt-2" />
      <TextField
        control={control}
        name="shippingAddress"
        label="Shipping address (optional)"
        {...ADDRESS_INPUT_PROPS}
      />
      <Card>
        <SwitchField
          control={control}
          name="billsToShippingAddress"
          title="Bill to the shipping address"
        />
      </Card>
      {!billsToShippingAddress && (
        <TextField
          control={control}
          name="billingAddress"
          label="Billing address (optional)"
          {...ADDRESS_INPUT_PROPS}
        />
      )}
      <Card>
        <SwitchField
          control={control}
          name="taxExempt"
          title="Tax exempt"
          subtitle="New orders and quotes have no tax"
        />
      </Card>
    </>
  );
}
