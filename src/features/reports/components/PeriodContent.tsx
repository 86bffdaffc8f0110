import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Dims the figures of the previous selection, which keep the layout still while a period loads. */
export function PeriodContent({
  isPlaceholder,
  children,
}: PropsWithChildren<{ isPlaceholder: boolean }>): ReactElement {
  return (
    <View
      aria-busy={isPlaceholder}
      className={`gap-3 ${isPlaceholder ? 'opacity-50' : 'opacity-100'}`}
    >
      {children}
    </View>
  );
}
