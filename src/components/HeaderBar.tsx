import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function HeaderBar({ className, children }: PropsWithChildren<{ className?: string }>) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-black/10 bg-bar" style={{ paddingTop: insets.top }}>
      <View className={clsx('min-h-14 flex-row items-center', className)}>{children}</View>
    </View>
  );
}
