import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useBottomInset } from '@/hooks';
import { shadows, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { useSnackbarOffset } from './overlays/snackbarOffset';

/** The height that the button and its margin cover, above the bottom inset. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + spacing.gutter;

interface FloatingButtonProps {
  accessibilityLabel: string;
  onPress: () => unknown;
}

export function FloatingButton({ accessibilityLabel, onPress }: FloatingButtonProps): ReactElement {
  const bottomInset = useBottomInset();
  useSnackbarOffset(bottomInset + FLOATING_BUTTON_CLEARANCE);

  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className="absolute right-4 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ ...shadows.floating, bottom: bottomInset + spacing.gutter }}
    >
      <Icon name="add" size={28} tone="onPrimary" />
    </Pressable>
  );
}
