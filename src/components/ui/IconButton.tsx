import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ContentTone } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const APPEARANCES = {
  plain: { className: 'h-11 w-11', tone: 'muted', iconSize: 24 },
  tinted: { className: 'h-10 w-10 rounded-control bg-info-tint', tone: 'info', iconSize: 22 },
  filled: { className: 'h-11 w-11 rounded-full bg-primary', tone: 'onPrimary', iconSize: 22 },
} as const;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: keyof typeof APPEARANCES;
  tone?: ContentTone;
  disabled?: boolean;
  /** The number of unread items. It is appended to `accessibilityLabel`. */
  badgeCount?: number;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone,
  disabled = false,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const appearance = APPEARANCES[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={
        badgeCount > 0 ? `${accessibilityLabel}, ${badgeCount} unread` : accessibilityLabel
      }
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <View className={`items-center justify-center ${appearance.className}`}>
        <Icon name={icon} size={appearance.iconSize} tone={tone ?? appearance.tone} />
      </View>
      <CountBadge
        count={badgeCount}
        className={`absolute top-0.5 ${badgeCount > 9 ? '-right-1.5' : 'right-0.5'}`}
      />
    </Pressable>
  );
}
