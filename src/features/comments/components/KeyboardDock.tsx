import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the bottom bar of a screen above the keyboard. */
export function KeyboardDock({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }}>{children}</KeyboardStickyView>;
}
