import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, MetadataText, Text, type IconName } from '@/components/ui';

import { BUBBLE_STYLES, type BubbleSide } from './bubbleStyles';

interface DocumentBubbleProps {
  side: BubbleSide;
  title: string;
  subtitle: string;
  icon?: IconName;
  onPress?: () => void;
}

/** A file or a quote. */
export function DocumentBubble({
  side,
  title,
  subtitle,
  icon = 'document-attach-outline',
  onPress,
}: DocumentBubbleProps): ReactElement {
  const { className, tone, mutedTone } = BUBBLE_STYLES[side];
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${title}, ${subtitle}`}
      disabled={!onPress}
      onPress={onPress}
      className={`flex-row items-center gap-2.5 active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={26} tone={tone} />
      <View className="shrink">
        <Text tone={tone} numberOfLines={3}>
          {title}
        </Text>
        <MetadataText tone={mutedTone}>{subtitle}</MetadataText>
      </View>
    </Pressable>
  );
}
