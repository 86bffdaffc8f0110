import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** One size for every photo, so that nothing moves when one loads or its upload completes. */
export function PhotoFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="h-[168px] w-56 overflow-hidden rounded-[18px] border border-border bg-surface-muted">
      {children}
    </View>
  );
}
