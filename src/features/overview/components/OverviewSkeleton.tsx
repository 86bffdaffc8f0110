import type { ReactElement } from 'react';

import { Card, ListSkeleton, Skeleton, SkeletonBlock, SummarySkeleton } from '@/components/ui';

export function OverviewSkeleton(): ReactElement {
  return (
    <>
      <SummarySkeleton />
      <Skeleton hasSpinner={false}>
        <Card padded>
          <SkeletonBlock className="h-5 w-1/3" />
          <SkeletonBlock className="h-24 w-full" />
        </Card>
        <SkeletonBlock className="mt-4 h-4 w-2/5" />
      </Skeleton>
      <ListSkeleton rowCount={3} hasSpinner={false} />
    </>
  );
}
