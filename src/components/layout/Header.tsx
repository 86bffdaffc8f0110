import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, type ContentTone } from '@/theme';

import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Text } from '../ui/Text';

const HeaderToneContext = createContext<ContentTone>('default');

export function HeaderButton(props: Omit<IconButtonProps, 'variant' | 'tone'>): ReactElement {
  return <IconButton {...props} tone={useContext(HeaderToneContext)} />;
}

export function MoreActionsButton({ onPress }: Pick<IconButtonProps, 'onPress'>): ReactElement {
  return (
    <HeaderButton icon="ellipsis-horizontal" accessibilityLabel="More actions" onPress={onPress} />
  );
}

interface HeaderProps {
  title: string;
  /** One HeaderButton. */
  leading?: ReactNode;
  /** HeaderButtons. */
  trailing?: ReactNode;
}

interface HeaderBarProps extends HeaderProps {
  className: string;
  /** Centers the title in the first frame, before `trailing` has been measured. */
  expectedTrailingCount: number;
}

function HeaderBar({
  title,
  leading,
  trailing,
  className,
  expectedTrailingCount,
}: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tone = useContext(HeaderToneContext);
  const [trailingWidth, setTrailingWidth] = useState(expectedTrailingCount * sizes.touchTarget);

  return (
    <View className={className} style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center gap-1 px-2">
        <View className="min-w-11">{leading}</View>
        <View className="flex-1 flex-row">
          {/* Balances the wider trailing side, and collapses before a long title is truncated. */}
          <View
            className="shrink"
            style={{ width: Math.max(0, trailingWidth - sizes.touchTarget) }}
          />
          <Text
            role="heading"
            variant="header"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="max-w-full shrink-0 grow text-center"
          >
            {title}
          </Text>
        </View>
        <View
          className="min-w-11 flex-row items-center justify-end"
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

export function TabHeader(props: HeaderProps): ReactElement {
  // Tabs stay mounted under pushed screens, whose white header needs the default status bar.
  const isFocused = useIsFocused();
  return (
    <HeaderToneContext value="onPrimary">
      {isFocused && <StatusBar style="light" />}
      <HeaderBar {...props} className="bg-header" expectedTrailingCount={2} />
    </HeaderToneContext>
  );
}

const NAVIGATION_BUTTONS = {
  back: { icon: 'arrow-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface DetailHeaderProps extends Omit<HeaderProps, 'leading'> {
  onBack: () => unknown;
  navigationIcon?: keyof typeof NAVIGATION_BUTTONS;
}

export function DetailHeader({
  onBack,
  navigationIcon = 'back',
  ...props
}: DetailHeaderProps): ReactElement {
  return (
    <HeaderBar
      {...props}
      leading={<HeaderButton {...NAVIGATION_BUTTONS[navigationIcon]} onPress={onBack} />}
      className="border-b border-border bg-surface"
      expectedTrailingCount={1}
    />
  );
}
