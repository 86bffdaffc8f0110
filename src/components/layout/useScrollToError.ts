import { useCallback, useRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { ViewInstance } from '../ui/fields/errorScrolling';

// Leaves the label and a multiline input visible above their error.
const SPACE_ABOVE_ERROR = 140;

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ViewInstance | null>;
  reportErrorView: (view: ViewInstance) => void;
}

function measureTop(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Collects the error views reported within one frame and scrolls to the topmost. */
export function useScrollToError(): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const errorViewsRef = useRef<ViewInstance[]>([]);

  const reportErrorView = useCallback((errorView: ViewInstance) => {
    async function scrollToTopmostError(): Promise<void> {
      const errorViews = errorViewsRef.current.splice(0);
      const content = contentRef.current;
      if (!content) return;
      const tops = await Promise.all(errorViews.map((view) => measureTop(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACE_ABOVE_ERROR) });
    }

    errorViewsRef.current.push(errorView);
    if (errorViewsRef.current.length === 1)
      requestAnimationFrame(() => void scrollToTopmostError());
  }, []);

  return { scrollRef, contentRef, reportErrorView };
}
