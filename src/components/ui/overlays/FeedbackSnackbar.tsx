import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { WindowOverlay } from './WindowOverlay';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  error: { icon: 'alert-circle', durationMs: 7000 },
} as const;

export interface FeedbackMessage {
  kind: keyof typeof APPEARANCES;
  text: string;
}

interface FeedbackSnackbarProps {
  message: FeedbackMessage;
  bottomOffset: number;
  onDismiss: () => void;
}

export function FeedbackSnackbar({
  message,
  bottomOffset,
  onDismiss,
}: FeedbackSnackbarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { icon, durationMs } = APPEARANCES[message.kind];

  return (
    <WindowOverlay isModal={false}>
      <Snackbar
        visible
        duration={durationMs}
        onDismiss={onDismiss}

        wrapperStyle={{ paddingBottom: Math.max(bottomOffset, insets.bottom) + keyboardHeight }}
        style={{ borderRadius: radii.control, marginHorizontal: spacing.gutter }}
      >
        <View className="flex-row items-center gap-2.5">
          <Icon name={icon} tone="onPrimary" />
          <Text variant="label" tone="onPrimary" className="flex-1">
            {message.text}
          </Text>
          {message.kind === 'error' && (
            <View className="-my-3 -mr-3">
              <IconButton
                icon="close"
                tone="onPrimary"
                accessibilityLabel="Dismiss message"
                onPress={onDismiss}
              />
            </View>
          )}
        </View>
      </Snackbar>
    </WindowOverlay>
  );
}
