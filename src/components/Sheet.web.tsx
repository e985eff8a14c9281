import { clsx } from 'clsx';
import { Modal, ScrollView, View } from 'react-native';

import { useIsDesktop } from '@/theme/useIsDesktop';

import { Backdrop } from './Backdrop';
import { SheetContent, type SheetProps } from './SheetContent';
import { useCloseOnBlur } from './useCloseOnBlur';

export { Fragment as SheetProvider } from 'react';

/** A modal that traps focus and closes on Escape: at the bottom on a phone, centred on desktop. */
export function Sheet({ isVisible, ...contentProps }: SheetProps) {
  const isDesktop = useIsDesktop();
  useCloseOnBlur(isVisible, contentProps.onClose);
  return (
    <Modal
      visible={isVisible}
      aria-label={contentProps.title}
      transparent
      animationType="fade"
      onRequestClose={contentProps.onClose}
    >
      <View
        className={clsx(
          'flex-1 items-center',
          isDesktop ? 'justify-center py-12' : 'justify-end pt-12',
        )}
      >
        <Backdrop onPress={contentProps.onClose} />
        <ScrollView
          className={clsx(
            'w-full max-w-[520px] grow-0 bg-bar',
            isDesktop ? 'rounded-sheet' : 'rounded-t-sheet',
          )}
          contentContainerClassName="pt-3"
        >
          <SheetContent {...contentProps} />
        </ScrollView>
      </View>
    </Modal>
  );
}
