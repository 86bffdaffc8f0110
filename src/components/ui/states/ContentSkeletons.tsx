import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardSection } from '../Card';
import { Skeleton, SkeletonBlock, type SkeletonProps } from './Skeleton';

function RowPlaceholder(): ReactElement {
  return (
    <CardSection className="h-[70px] flex-row items-center gap-3">
      <SkeletonBlock className="h-10 w-10" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-2.5 w-4/5" />
      </View>
      <SkeletonBlock className="h-3.5 w-16" />
    </CardSection>
  );
}

export function ListSkeleton({
  rowCount = 7,
  hasSpinner,
}: SkeletonProps & { rowCount?: number }): ReactElement {
  return (
    <Skeleton hasSpinner={hasSpinner}>
      <View className="gap-2">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index}>
            <RowPlaceholder />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        <Card padded>
          <SkeletonBlock className="h-7 w-2/5" />
          <SkeletonBlock className="h-3 w-3/5" />
          <SkeletonBlock className="mt-2 h-10 w-full" />
        </Card>
        {[2, 3].map((rowCount) => (
          <Card key={rowCount}>
            {Array.from({ length: rowCount }, (_, index) => (
              <RowPlaceholder key={index} />
            ))}
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

/** Has the size of a SummaryCard with captions, so the layout stays still when the data arrives. */
export function SummarySkeleton({
  tileCount = 4,
  hasSpinner,
}: SkeletonProps & { tileCount?: number }): ReactElement {
  return (
    <Skeleton hasSpinner={hasSpinner}>
      <View className="flex-row flex-wrap gap-2 rounded-card bg-primary p-2">
        {Array.from({ length: tileCount }, (_, index) => (
          <View
            key={index}
            className="h-[85px] w-2/5 grow justify-center gap-2 rounded-control bg-primary-strong px-3"
          >
            <View className="h-3 w-3/5 rounded-full bg-primary" />
            <View className="h-5 w-4/5 rounded-full bg-primary" />
            <View className="h-2.5 w-1/2 rounded-full bg-primary" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
