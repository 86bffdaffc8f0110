import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** The line that says why nearby actions are disabled. Renders nothing without a `reason`. */
export function DisabledReason({ reason }: { reason?: string | null }): ReactElement | null {
  if (!reason) return null;
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
      <Icon name="information-circle-outline" size={16} tone="muted" />
      <Text variant="metadata" tone="muted" maxFontSizeMultiplier={1.5} className="shrink">
        {reason}
      </Text>
    </View>
  );
}
