import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks';

/** Shrinks above the keyboard, so a list and the BottomBar under it both stay visible. */
export function KeyboardAvoidingBody({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-useBottomInset()}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
