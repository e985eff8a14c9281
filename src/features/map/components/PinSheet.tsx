import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import type { PinSheetProps } from '../types';

const HANDLE_HEIGHT = 24;
const MAX_WINDOW_SHARE = 0.4;

/** Shows the selected pins over a map, which stays usable. Mount it only while there are some. */
export function PinSheet({ label, onClose, onChangeHeight, children }: PinSheetProps) {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      enablePanDownToClose
      // The default groups the whole sheet into one screen-reader element on iOS.
      accessible={false}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
    >
      <BottomSheetScrollView
        aria-label={label}
        onAccessibilityEscape={onClose}
        onContentSizeChange={(_width, height) =>
          onChangeHeight?.(Math.min(height + HANDLE_HEIGHT, maxHeight))
        }
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
