import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';
import type { Tone } from '@/theme';

import { Avatar } from './Avatar';
import { MetadataText } from './MetadataText';
import { Text } from './Text';

interface ProfileHeaderProps {
  name: string;
  tone: Tone;
  metadata?: string;
  children?: ReactNode;
}

export function ProfileHeader({
  name,
  tone,
  metadata,
  children,
}: ProfileHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3.5">
      {!isLargeText && <Avatar name={name} tone={tone} size="large" />}
      <View className="flex-1 gap-0.5">
        <Text selectable role="heading" variant="header">
          {name}
        </Text>
        <MetadataText>{metadata}</MetadataText>
        {children}
      </View>
    </View>
  );
}
