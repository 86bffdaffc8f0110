import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Holds a search field, segmented control or filter chips between the header and a scrolling body. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  // Overlaps most of the body's top padding, so the gap is 12 points at rest and 8 while scrolled.
  return <View className="z-[1] -mb-2 gap-3 bg-background px-4 pb-2 pt-3">{children}</View>;
}
