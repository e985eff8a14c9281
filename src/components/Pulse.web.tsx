import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/**
 * CSS, because Animated renders on every frame in a browser. Each of those renders restarts
 * React's retry of a lazy screen, so on a slow device the screen would never appear.
 */
export function Pulse({ children }: PropsWithChildren) {
  return <View className="web:animate-pulse web:motion-reduce:animate-none">{children}</View>;
}
