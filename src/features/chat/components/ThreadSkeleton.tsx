import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui';

export function ThreadSkeleton(): ReactElement {
  return (
    <View className="grow justify-end">
      <Skeleton>
        <View className="gap-3">
          <SkeletonBlock className="h-16 w-2/3" />
          <SkeletonBlock className="h-10 w-3/5 self-end" />
          <SkeletonBlock className="h-10 w-1/2" />
          <SkeletonBlock className="h-32 w-3/5 self-end" />
          <SkeletonBlock className="h-16 w-2/3" />
        </View>
      </Skeleton>
    </View>
  );
}
