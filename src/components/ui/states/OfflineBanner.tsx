import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../action';
import { Icon, type IconName } from '../Icon';
import { SplitLine } from '../SplitLine';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

interface OfflineBannerProps {
  message: string;
  icon?: IconName;
  action?: Action;
}

export function OfflineBanner({
  message,
  icon = 'cloud-offline-outline',
  action,
}: OfflineBannerProps): ReactElement {
  // The z-index keeps the part of the action's touch target that overlaps the body pressable.
  return (
    <View className="z-10 min-h-9 flex-row items-center gap-2 bg-banner px-4 py-2">
      <Icon name={icon} size={18} tone="onPrimary" />
      <View className="flex-1">
        <SplitLine
          trailing={
            action && <TextLink {...action} variant="metadata" weight="semibold" tone="onPrimary" />
          }
        >
          <Text aria-live="polite" variant="metadata" tone="onPrimary">
            {message}
          </Text>
        </SplitLine>
      </View>
    </View>
  );
}
