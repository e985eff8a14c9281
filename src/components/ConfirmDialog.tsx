import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';
import { useCloseOnBlur } from './useCloseOnBlur';

type ConfirmDialogProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A failure of the confirmed action, shown inside the dialog. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}>;

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function cancel() {
    if (!isLoading) onCancel();
  }

  useCloseOnBlur(isVisible, cancel);

  useEffect(() => {
    // An open keyboard would cover the buttons, and take the first tap.
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel}
    >
      <View className="flex-1 items-center justify-center px-6 py-12">
        <Backdrop onPress={cancel} />
        <ScrollView
          className="w-full max-w-[400px] grow-0 rounded-sheet bg-card"
          contentContainerClassName="gap-3 p-5"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {children}
          {error ? <Notice color="danger" message={getErrorMessage(error)} /> : null}
          <View className="mt-2 flex-row flex-wrap gap-2.5">
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={isLoading}
              onPress={cancel}
              className="grow"
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => onConfirm()}
              className="grow"
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
