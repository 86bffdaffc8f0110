import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { useRowLabel } from './useRowLabel';

type ChoiceRole = 'radio' | 'checkbox';

const CHOICE_ICONS: Record<ChoiceRole, { checked: IconName; unchecked: IconName }> = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

interface ChoiceRowProps extends RowContentProps {
  checked: boolean;
  onPress: () => unknown;
  disabled?: boolean;
  controls?: ReactNode;
}

function ChoiceRow(props: ChoiceRowProps & { role: ChoiceRole }): ReactElement {
  const { role, checked, onPress, disabled, controls, ...content } = props;
  const icons = CHOICE_ICONS[role];
  const accessibilityLabel = useRowLabel(content.title, content.subtitle, content.trailing);
  return (
    <RowFrame
      controls={controls}
      pressableProps={{
        role,
        'aria-checked': checked,
        accessibilityLabel,
        disabled,
        onPress: () => onPress(),
      }}
    >
      <Icon
        name={checked ? icons.checked : icons.unchecked}
        size={24}
        tone={checked ? 'info' : 'muted'}
      />
      <RowContent {...content} />
    </RowFrame>
  );
}

export function RadioRow(props: ChoiceRowProps): ReactElement {
  return <ChoiceRow role="radio" {...props} />;
}

export function CheckboxRow(props: ChoiceRowProps): ReactElement {
  return <ChoiceRow role="checkbox" {...props} />;
}
