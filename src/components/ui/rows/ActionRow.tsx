import type { ReactElement } from 'react';

import type { Action } from '../action';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RowFrame } from './RowFrame';

interface ActionRowProps extends Action {
  tone?: 'info' | 'danger';
}

/** A command inside a Card, such as "Add products". */
export function ActionRow({
  label,
  icon,
  tone = 'info',
  onPress,
  disabled,
  accessibilityLabel = label,
}: ActionRowProps): ReactElement {
  return (
    <RowFrame
      pressableProps={{ role: 'button', accessibilityLabel, disabled, onPress: () => onPress() }}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Text weight="medium" tone={tone} className="flex-1">
        {label}
      </Text>
    </RowFrame>
  );
}
