import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { useRowLabel } from './useRowLabel';

export interface RowProps extends RowContentProps {
  onPress?: () => unknown;
  disabled?: boolean;
  /** Interactive content at the right: IconButton, TextLink or an input. */
  controls?: ReactNode;
  /** Defaults to true for a pressable row without `controls`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

/** A row inside a Card. */
export function Row({
  onPress,
  disabled,
  controls,
  hasChevron = Boolean(onPress) && !controls,
  accessibilityLabel,
  ...content
}: RowProps): ReactElement {
  const defaultLabel = useRowLabel(content.title, content.subtitle, content.trailing);
  const label = accessibilityLabel ?? defaultLabel;
  return (
    <RowFrame
      controls={controls}
      pressableProps={
        onPress && { role: 'button', accessibilityLabel: label, disabled, onPress: () => onPress() }
      }
    >
      <RowContent titleLineCount={controls ? 3 : undefined} {...content} />
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </RowFrame>
  );
}
