import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui';

import { BACK_ACTION } from '../navigateBack';

export function ForbiddenState(): ReactElement {
  return (
    <ErrorState
      icon="lock-closed-outline"
      title="Your role can't do this"
      message="Ask the store's owner if you need access."
      action={BACK_ACTION}
    />
  );
}
