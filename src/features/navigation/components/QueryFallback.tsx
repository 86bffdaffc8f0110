import type { ReactElement } from 'react';

import { describeError, type QueryState } from '@/api';
import { EmptyState, ErrorState } from '@/components/ui';

import type { QueryView } from '../hooks/useQueryView';
import { BACK_ACTION } from '../navigateBack';
import { ForbiddenState } from './ForbiddenState';

interface QueryFallbackProps {
  view: Exclude<QueryView, 'data'>;
  query: QueryState;
  skeleton: ReactElement;
  recordName?: string;
}

export function QueryFallback({
  view,
  query,
  skeleton,
  recordName = 'record',
}: QueryFallbackProps): ReactElement {
  switch (view) {
    case 'loading':
      return skeleton;
    case 'error':
      return (
        <ErrorState message={describeError(query.error)} onRetry={() => void query.refetch()} />
      );
    case 'forbidden':
      return <ForbiddenState />;
    case 'notFound':
      return (
        <EmptyState
          icon="help-circle-outline"
          title={`This ${recordName} no longer exists`}
          action={BACK_ACTION}
        />
      );
    case 'notCached':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not available offline"
          message="This hasn't been loaded on this phone yet. It will appear when you reconnect."
        />
      );
  }
}
