import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 160;

/** Reanimated skips the animation when the system asks for reduced motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: DURATION_MS })), [opacity]);
  return <Animated.View {...props} style={[style, { opacity }]} />;
}
