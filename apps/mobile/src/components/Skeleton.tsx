import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses its `Bone`s while a screen loads. Reanimated keeps it still under reduced motion. */
export function Skeleton({ children, className }: { children: ReactNode; className?: string }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={style} accessible role="progressbar" aria-label={t('common.loading')}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export const Bone = ({ className = '', ...rest }: ViewProps) => (
  <View className={`rounded-card bg-line ${className}`} {...rest} />
);

/** The skeleton of a list of rows; `row` is the class of their height. */
export const RowsSkeleton = ({ count = 5, row = 'h-24' }: { count?: number; row?: string }) => (
  <Skeleton className="gap-3 p-4">
    {Array.from({ length: count }, (_, i) => (
      <Bone key={i} className={row} />
    ))}
  </Skeleton>
);
