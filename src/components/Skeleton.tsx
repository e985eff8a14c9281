import { clsx } from 'clsx';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { Card } from './Card';

const PULSE_DURATION_MS = 1400;

/** One grey block; size it with `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-md bg-border', className)} />;
}

/** Pulses the blocks inside it, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={{ opacity, flexShrink: 1, overflow: 'hidden' }}
    >
      {children}
    </Animated.View>
  );
}

export function CardListSkeleton({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3 p-4">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-3 w-32" />
            <Skeleton className="h-5 w-16" />
          </View>
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="h-2 w-full" />
          <Skeleton className="h-3 w-1/2" />
        </Card>
      ))}
    </View>
  );
}
