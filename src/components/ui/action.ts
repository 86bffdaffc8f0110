import type { IconName } from './Icon';

/** A button or link that a component renders on the caller's behalf. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}
