import type { ReactElement } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Switch({ onChange, ...props }: SwitchProps): ReactElement {
  return (
    <PaperSwitch
      accessible
      aria-disabled={props.disabled}
      hitSlop={10}
      onValueChange={(value) => void onChange(value)}
      {...props}
    />
  );
}
