import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentType } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/useTheme';

import { SheetContent, type SheetProps } from './SheetContent';
import { TextInputComponentContext, type TextInputProps } from './TextInput';
import { useCloseOnBlur } from './useCloseOnBlur';

export { BottomSheetModalProvider as SheetProvider } from '@gorhom/bottom-sheet';

// The library's backdrop, background and handle each add an English screen-reader element.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View style={style} pointerEvents={pointerEvents} />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

/** Children render at the app's root, so they do not see a context that the screen provides. */
export function Sheet({ isVisible, hasOwnGestures, ...contentProps }: SheetProps) {
  const { onClose } = contentProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useCloseOnBlur(isVisible, onClose);

  useEffect(() => {
    // The keyboard of the screen behind would cover the sheet, and the sheet's own would outlive it.
    if (isVisible !== isPresentedRef.current) Keyboard.dismiss();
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
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={!hasOwnGestures}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.bar, borderRadius: 20 }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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
