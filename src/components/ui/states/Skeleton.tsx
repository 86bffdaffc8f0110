import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { shadows } from '@/theme';

import { Spinner } from './Spinner';

const SLOW_LOADING_DELAY_MS = 2000;
const PULSE_DURATION_MS = 800;

/** A placeholder shape. `className` gives its size. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-control bg-border ${className}`} />;
}

export interface SkeletonProps {
  /** Pass false for all but one skeleton of a screen. */
  hasSpinner?: boolean;
}

/** Pulses its placeholder `children`, and adds a spinner once loading is slow. */
export function Skeleton({
  children,
  hasSpinner = true,
}: PropsWithChildren<SkeletonProps>): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" aria-busy>
      <Animated.View style={pulseStyle}>{children}</Animated.View>
      {isSlow && hasSpinner && (
        <View
          className="absolute top-8 self-center rounded-full bg-surface p-2.5"
          style={shadows.card}
        >
          <Spinner accessibilityLabel="Still loading" />
        </View>
      )}
    </View>
  );
}
