import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormBody } from '@/components/layout';
import { TextField } from '@/components/ui';
import { useSession } from '@/features/auth';
import { SubmitBar } from '@/features/navigation';
import { formatCount } from '@/utils';

import type { CompanyFormValues } from '../companyForm';

interface CompanyFormProps {
  control: Control<CompanyFormValues>;
  isSaving: boolean;
  onSave: () => unknown;
}

export function CompanyForm({ control, isSaving, onSave }: CompanyFormProps): ReactElement {
  const { store } = useSession();

  return (
    <FormBody
      footer={
        <SubmitBar
          label="Save company"
          offlineAction="save a company"
          loading={isSaving}
          onPress={onSave}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="paymentTermsDays"
        label="Payment terms (optional)"
        hint={`When its contacts' new invoices are due. Leave empty for the store's ${formatCount(store.paymentTermsDays, 'day')}.`}
        suffix="days"
        keyboardType="number-pad"
        maxLength={3}
      />
    </FormBody>
  );
}
