import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks';

import { useSnackbarOffset } from '../ui/overlays/snackbarOffset';

/** A surface at the bottom of a screen. It pads the safe area and keeps the snackbar above itself. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: bottomInset }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
