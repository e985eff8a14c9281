import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentType } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/useTheme';

import { SheetContent, type SheetProps } from './SheetContent';
import { TextInputComponentContext, type TextInputProps } from './TextInput';

export { BottomSheetModalProvider as SheetProvider } from '@gorhom/bottom-sheet';

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** Children render at the app's root, so they do not see a context that the screen provides. */
export function Sheet({ isVisible, ...contentProps }: SheetProps) {
  const { onClose } = contentProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    // dismiss() on a sheet that is not presented would block its next present().
    if (isVisible) modalRef.current?.present();
    else if (isPresentedRef.current) modalRef.current?.dismiss();
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // The default groups the whole sheet into one screen-reader element on iOS.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.bar, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
    >
      <BottomSheetScrollView
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <TextInputComponentContext value={BottomSheetTextInput as ComponentType<TextInputProps>}>
          <SheetContent {...contentProps} />
        </TextInputComponentContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
