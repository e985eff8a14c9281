import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The browser scrolls the focused input into view by itself. */
export function KeyboardLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <>
      <ScrollView className="flex-1">{children}</ScrollView>
      {footer}
    </>
  );
}
