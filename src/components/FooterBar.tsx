import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main action, clear of the home bar. */
export function FooterBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-black/10 bg-bar" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-form gap-2.5 self-center px-4 py-3">{children}</View>
    </View>
  );
}
