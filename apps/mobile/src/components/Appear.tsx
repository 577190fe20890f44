import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** A short spring fade-in. Reanimated skips it under reduced motion. */
export function Appear({ children }: { children: ReactNode }) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withSpring(1, { duration: 250 })), [shown]);
  const style = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 12 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
