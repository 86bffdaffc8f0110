import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/theme';

import { ConfirmProvider } from '../ui/overlays/ConfirmProvider';
import { FeedbackProvider } from '../ui/overlays/FeedbackProvider';
import { OverlayBackground } from '../ui/overlays/OverlayBackground';

/** The providers that the design system's components require. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <FeedbackProvider>
            <ConfirmProvider>
              <OverlayBackground>{children}</OverlayBackground>
            </ConfirmProvider>
          </FeedbackProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
