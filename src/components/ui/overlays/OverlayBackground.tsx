import { createContext, useContext, useEffect, useState } from 'react';
import type { Dispatch, PropsWithChildren, ReactElement, SetStateAction } from 'react';
import { View } from 'react-native';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Wraps the screens, so that an overlay can hide them from TalkBack, which has no modal views. */
export function OverlayBackground({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View
        collapsable={false}
        importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </SetOverlayCountContext>
  );
}

export function useHideBackground(isHidden: boolean): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    if (!isHidden) return undefined;
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [isHidden, setOverlayCount]);
}
