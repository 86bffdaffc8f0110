import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '../rows/ChoiceRows';
import { Sheet, type SheetProps } from './Sheet';

interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            checked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
