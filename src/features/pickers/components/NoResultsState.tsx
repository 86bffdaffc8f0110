import type { ReactElement } from 'react';

import { useIsOnline } from '@/api';
import { EmptyState } from '@/components/ui';

export function NoResultsState({ query }: { query: string }): ReactElement {
  const message = useIsOnline()
    ? 'Check the spelling, or try fewer words.'
    : 'Only recent customers and products are saved on this phone. Reconnect to search everything.';
  return <EmptyState icon="search-outline" title={`No results for "${query}"`} message={message} />;
}
