import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';

import { useHideBackground } from './OverlayBackground';

interface WindowOverlayProps {
  children: ReactNode;
  /** Confines VoiceOver and TalkBack to `children`. */
  isModal: boolean;
}

/**
 * Renders `children` above every screen. iOS presents modal screens above the root view, so a portal
 * alone would be covered there. `children` get only the contexts above Paper's portal host.
 */
export function WindowOverlay({ children, isModal }: WindowOverlayProps): ReactElement {
  useHideBackground(isModal && Platform.OS === 'android');
  return (
    <Portal>
      {Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
          {children}
        </FullWindowOverlay>
      ) : (
        children
      )}
    </Portal>
  );
}
