import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The iOS counterpart of `aria-live`, which only Android implements. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Announces `text` when it appears or changes. */
export function useIosAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceOnIos(text);
  }, [text]);
}
