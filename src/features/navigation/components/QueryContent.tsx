import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '@/api';
import { ScrollBody } from '@/components/layout';
import { DetailSkeleton } from '@/components/ui';

import { useQueryView } from '../hooks/useQueryView';
import { QueryFallback } from './QueryFallback';
import { RefetchErrorNotice } from './RefetchErrorNotice';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Completes "This order no longer exists". */
  recordName?: string;
  skeleton?: ReactElement;
  /** Set inside a `ScrollBody`, where the states need no scroll view or gutter of their own. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or its loading, error or offline state. */
export function QueryContent<Data>({
  query,
  recordName,
  skeleton = <DetailSkeleton />,
  isInline = false,
  children,
}: QueryContentProps<Data>): ReactElement {
  const view = useQueryView(query);

  if (view !== 'data') {
    const fallback = (
      <QueryFallback view={view} query={query} skeleton={skeleton} recordName={recordName} />
    );
    return isInline ? fallback : <ScrollBody>{fallback}</ScrollBody>;
  }
  return (
    <>
      <RefetchErrorNotice query={query} className={isInline ? undefined : 'px-4 pt-3'} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
