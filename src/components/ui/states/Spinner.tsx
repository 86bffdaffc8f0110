import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/theme';

export function Spinner({
  accessibilityLabel = 'Loading',
}: {
  accessibilityLabel?: string;
}): ReactElement {
  return (
    <ActivityIndicator accessibilityLabel={accessibilityLabel} color={useThemeColors().info} />
  );
}
