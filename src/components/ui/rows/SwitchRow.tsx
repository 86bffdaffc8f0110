import type { ReactElement } from 'react';

import { Switch } from '../Switch';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';

export interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row toggles on touch. Screen readers get the switch as the only control. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <RowFrame
      pressableProps={{
        accessible: false,
        tabIndex: -1,
        disabled,
        onPress: () => onChange(!value),
      }}
      controls={
        <Switch
          accessibilityLabel={content.title}
          value={value}
          onChange={onChange}
          disabled={disabled}
        />
      }
    >
      <RowContent {...content} />
    </RowFrame>
  );
}
