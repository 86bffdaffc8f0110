import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useConfirm } from '../ui/overlays/ConfirmProvider';
import { discardConfirmation } from '../ui/overlays/discardConfirmation';

interface DiscardConfirmation {
  /** Runs `navigate` without asking. Call it after a successful save. */
  leaveWithoutConfirmation: (navigate: () => void) => void;
}

/** While `isDirty`, asks before any navigation removes the screen, back gestures included. */
export function useDiscardConfirmation(
  isDirty: boolean,
  confirmation = discardConfirmation,
): DiscardConfirmation {
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(isDirty && !isLeaving, ({ repeat }) => {
    void confirm(confirmation).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsLeaving(true);
      repeat();
    });
  });

  return {
    leaveWithoutConfirmation: (navigate) => {
      setIsLeaving(true);
      disablePrevention();
      navigate();
    },
  };
}
