import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Text } from '../Text';
import { WindowOverlay } from './WindowOverlay';

const ANIMATION_CONFIG = { duration: 220 };
const CLOSE_TIMEOUT_MS = 500;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close menu"
      accessibilityHint="Closes the menu without choosing"
    />
  );
}

// The library's own background and handle are announced as sliders that cannot be adjusted.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

function Handle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-input-border" />;
}

function MountedSheet(props: SheetProps & { onClosed: () => void }): ReactElement {
  const { isOpen, onClose, onClosed, title, children } = props;
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    else sheetRef.current?.close();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClosed}
      >
        <BottomSheetScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{
            paddingHorizontal: 6,
            paddingBottom: insets.bottom + spacing.sectionGap,
          }}
        >
          {title ? (
            <Text role="heading" variant="heading" className="px-3.5 py-2">
              {title}
            </Text>
          ) : null}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** A bottom sheet sized to its content. It stays mounted until its closing animation has ended. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const [state, setState] = useState({ wasOpen: false, isMounted: false, openCount: 0 });
  if (isOpen && !state.wasOpen) {
    setState({ wasOpen: true, isMounted: true, openCount: state.openCount + 1 });
  } else if (!isOpen && state.wasOpen) {
    setState({ ...state, wasOpen: false });
  }

  // The library does not always complete `close()`, which would leave the screen covered.
  const isClosing = !isOpen && state.isMounted;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, isMounted: false })),
      CLOSE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  function handleClosed(): void {
    setState((current) => ({ ...current, isMounted: false }));
    if (isOpen) onClose();
  }

  if (!state.isMounted) return null;
  return (
    <WindowOverlay key={state.openCount} isModal={isOpen}>
      <MountedSheet {...props} onClosed={handleClosed} />
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
