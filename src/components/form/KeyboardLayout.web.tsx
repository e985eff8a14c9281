import { ScrollView } from 'react-native';

import type { KeyboardLayoutProps } from './types';

/** The browser scrolls the focused input into view by itself. */
export function KeyboardLayout({ footer, scrollViewRef, children }: KeyboardLayoutProps) {
  return (
    <>
      <ScrollView ref={scrollViewRef} className="flex-1">
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
