import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';

interface SubmitBarProps {
  label: string;
  /** Completes "You're offline. Reconnect to ...". */
  offlineAction: string;
  loading: boolean;
  onPress: () => unknown;
}

/** The action bar of an online-only write. While offline it is disabled and says why. */
export function SubmitBar({ offlineAction, ...buttonProps }: SubmitBarProps): ReactElement {
  const offlineReason = useOfflineReason(offlineAction);
  return (
    <ActionBar disabledReason={offlineReason}>
      <Button {...buttonProps} disabled={offlineReason !== undefined} />
    </ActionBar>
  );
}
