import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks';
import { spacing } from '@/theme';

import { ReportErrorViewContext } from '../ui/fields/errorScrolling';
import { useScrollToError } from './useScrollToError';

// Keeps the focused input's lower edge and its error line visible.
const SPACE_BELOW_CARET = 56;

interface FormBodyProps {
  children: ReactNode;
  /** An ActionBar. It moves up with the keyboard. */
  footer?: ReactNode;
}

/** Keeps the focused field and `footer` above the keyboard, and scrolls to the first error. */
export function FormBody({ children, footer }: FormBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, reportErrorView } = useScrollToError();

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={Math.max(0, footerHeight - bottomInset) + SPACE_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-3 px-4 pt-3"
          style={{ paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) }}
        >
          <ReportErrorViewContext value={reportErrorView}>{children}</ReportErrorViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}
