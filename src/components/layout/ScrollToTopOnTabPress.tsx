import { useScrollToTop } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsInsideTabs } from '@/hooks';

interface ScrollToTopProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

function TabPressListener({ scrollRef }: ScrollToTopProps): null {
  useScrollToTop(scrollRef);
  return null;
}

/** A component rather than a hook, because `useScrollToTop` throws outside a navigator. */
export function ScrollToTopOnTabPress(props: ScrollToTopProps): ReactElement | null {
  return useIsInsideTabs() ? <TabPressListener {...props} /> : null;
}
