import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export type SheetProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** For a control that is dragged, such as a picker wheel. Only the handle then drags the sheet. */
  hasOwnGestures?: boolean;
}>;

export function SheetContent({ title, onClose, children }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  return (
    <View className="gap-4 px-4 pb-4">
      <View className="-mb-2 flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('actions.close')}
          onPress={onClose}
          className="-mr-2"
        />
      </View>
      {children}
    </View>
  );
}
