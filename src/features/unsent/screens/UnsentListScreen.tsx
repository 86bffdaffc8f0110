import type { ReactElement } from 'react';

import { ListBody } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { useUnsentEntries } from '@/features/offline';

import { UnsentCard } from '../components/UnsentCard';

export function UnsentListScreen(): ReactElement {
  const entries = useUnsentEntries();
  const rejectedEntries = entries.filter((entry) => entry.status === 'rejected');
  const pendingEntries = entries.filter((entry) => entry.status !== 'rejected');

  return (
    <DetailScreen title="Unsent" hasUnsentLink={false}>
      <ListBody
        items={[...rejectedEntries, ...pendingEntries]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <UnsentCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing left to send"
            message="Orders, quotes and customers that you add offline wait here until they sync."
          />
        }
      />
    </DetailScreen>
  );
}
