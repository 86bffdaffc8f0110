import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 6;

/** Reports taps and horizontal drags. A vertical drag fails both gestures, so the screen scrolls. */
export function ChartTouchArea({ onTouch }: { onTouch: (x: number) => void }): ReactElement {
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => onTouch(x) });
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => onTouch(x),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View className="flex-1" collapsable={false} />
      </GestureDetector>
    </View>
  );
}
