import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsDesktop } from '@/theme/useIsDesktop';

import type { PinSheetProps } from '../types';

/** A plain panel: the phone's gesture sheet would add Reanimated to the first download. */
export function PinSheet({ label, onClose, onChangeHeight, children }: PinSheetProps) {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  return (
    <View
      role="region"
      aria-label={label}
      // On desktop the panel floats, and covers neither the map's credits nor its buttons.
      onLayout={({ nativeEvent }) => onChangeHeight?.(isDesktop ? 0 : nativeEvent.layout.height)}
      className={clsx(
        'absolute max-h-[45%] bg-card',
        isDesktop
          ? 'bottom-6 left-4 w-[380px] max-w-[75%] rounded-sheet'
          : 'inset-x-0 bottom-0 rounded-t-sheet',
      )}
      style={{ boxShadow: '0 0 16px rgba(0, 0, 0, 0.25)' }}
    >
      <Touchable
        aria-label={t('actions.close')}
        onPress={onClose}
        className="h-8 items-center justify-center rounded-t-sheet"
      >
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <ScrollView>{children}</ScrollView>
    </View>
  );
}
