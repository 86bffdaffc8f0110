import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../Text';
import { FieldError } from './FieldError';
import type { FieldProps } from './fieldProps';

interface FieldLayoutProps<Values extends FieldValues, Output> {
  fieldProps: FieldProps<Values, Output>;
  isInvalid: boolean;
  errorMessage?: string;
  children: ReactNode;
}

/** Puts the label above an input, and its hint or error below. */
export function FieldLayout<Values extends FieldValues, Output>({
  fieldProps: { control, name, label, hint, compact },
  isInvalid,
  errorMessage,
  children,
}: FieldLayoutProps<Values, Output>): ReactElement {
  if (compact) return <>{children}</>;
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {hint && !isInvalid ? (
        <Text variant="metadata" tone="muted">
          {hint}
        </Text>
      ) : null}
      <FieldError control={control} name={name} message={errorMessage} />
    </View>
  );
}
