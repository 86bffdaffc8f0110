import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { TextField } from '@/components/ui';

import type { settingsFormSchema } from '../settingsForm';

type FormSchema = typeof settingsFormSchema;

interface SettingsFieldsProps {
  control: Control<z.input<FormSchema>, unknown, z.output<FormSchema>>;
}

export function SettingsFields({ control }: SettingsFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Store name"
        autoCapitalize="words"
        maxLength={200}
        returnKeyType="next"
      />
      <TextField
        multiline
        control={control}
        name="addressText"
        label="Postal address (optional)"
        hint="Printed on quotes and invoices."
        autoCapitalize="words"
        maxLength={1000}
      />
      <TextField
        control={control}
        name="taxRatePpm"
        label="Tax rate"
        hint="Existing orders and quotes keep their rate."
        suffix="%"
        keyboardType="decimal-pad"
        maxLength={10}
      />
      <TextField
        control={control}
        name="paymentTermsDays"
        label="Payment terms"
        hint="When new invoices are due, unless a company has its own terms."
        suffix="days"
        keyboardType="number-pad"
        maxLength={3}
      />
      <TextField
        control={control}
        name="lowStockThreshold"
        label="Low-stock threshold"
        hint="A product is low with this many or fewer available."
        suffix="units"
        keyboardType="number-pad"
        maxLength={6}
      />
    </>
  );
}
