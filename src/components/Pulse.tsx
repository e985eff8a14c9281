import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated } from 'react-native';

const PULSE_DURATION_MS = 1400;

export function Pulse({ children }: PropsWithChildren) {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
