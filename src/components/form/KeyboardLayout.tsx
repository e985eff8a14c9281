import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { KeyboardLayoutProps } from './types';

/** Scrolls the focused input into view, and keeps `footer` above the keyboard. */
export function KeyboardLayout({
  footer,
  scrollViewRef,
  clearance = 40,
  children,
}: KeyboardLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={(scrollView) => {
          if (scrollViewRef) scrollViewRef.current = scrollView;
        }}
        bottomOffset={footerHeight + clearance}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
