import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks';
import { spacing, useThemeColors } from '@/theme';

import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';

export interface BodyOptions {
  /** Enables pull to refresh. The indicator stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Lets the last row scroll clear of a FloatingButton. */
  hasFloatingButton?: boolean;
}

type BodyProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'
>;

/** Returns the padding, keyboard and pull-to-refresh props that scrolling bodies share. */
export function useBodyProps({ onRefresh, hasFloatingButton }: BodyOptions): BodyProps {
  const colors = useThemeColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    const endRefresh = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    // The screen renders a failure from its query's state.
    onRefresh?.().then(endRefresh, endRefresh);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sectionGap,
      paddingBottom:
        bottomInset + spacing.gutter + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.textMuted}
        colors={[colors.info]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
