import type { ConfirmOptions } from './ConfirmDialog';

export const discardConfirmation: ConfirmOptions = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
