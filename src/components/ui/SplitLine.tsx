import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';

interface SplitLineProps {
  children: ReactNode;
  trailing?: ReactNode;
}

/** Flexible text with a value at the right. The value moves below when it would crowd the text. */
export function SplitLine({ children, trailing }: SplitLineProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row flex-wrap items-center gap-x-2 gap-y-0.5'}>
      <View className={isStacked ? 'w-full' : 'max-w-full grow basis-20'}>{children}</View>
      {trailing ? <View className="max-w-full items-start">{trailing}</View> : null}
    </View>
  );
}
