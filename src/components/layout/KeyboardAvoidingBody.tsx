import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks';

/**
 * Shrinks above the keyboard, so a list and the BottomBar under it both stay visible. It must be a
 * direct child of the screen. `automaticOffset` is unsuitable, because on Android it measures 0 for
 * a screen that is not attached to the window yet.
 */
export function KeyboardAvoidingBody({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useBottomInset()}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
