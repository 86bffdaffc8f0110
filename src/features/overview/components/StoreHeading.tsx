import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Overview } from '@/api/generated';
import { useIsOnline } from '@/api';
import { MetadataText, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { formatCount, joinMetadata, NO_BREAK_SPACE, useFormatters } from '@/utils';

export function StoreHeading({ overview }: { overview: Overview | undefined }): ReactElement {
  const { store } = useSession();
  const isOnline = useIsOnline();
  const { formatElapsedRange } = useFormatters();

  function describePeriod({ from, to, liveVisitors }: Overview): string {
    return joinMetadata(
      formatElapsedRange(from, to),
      isOnline && liveVisitors !== null && `${formatCount(liveVisitors, 'visitor')} online`,
    );
  }

  return (
    <View>
      <Text role="heading" variant="header" numberOfLines={2}>
        {store.name}
      </Text>
      {/* The space keeps the line's height while a period loads. */}
      <MetadataText>{overview ? describePeriod(overview) : NO_BREAK_SPACE}</MetadataText>
    </View>
  );
}
