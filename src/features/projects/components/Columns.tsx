import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsDesktop } from '@/theme/useIsDesktop';

/** Two stacks of cards: side by side on desktop, one under the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const isDesktop = useIsDesktop();
  const columnClassName = clsx('gap-3', isDesktop && 'flex-1');
  return (
    <View className={clsx('gap-3', isDesktop && 'flex-row items-start')}>
      <View className={columnClassName}>{left}</View>
      <View className={columnClassName}>{right}</View>
    </View>
  );
}
