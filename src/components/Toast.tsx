import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Icon } from './Icon';
import { Text } from './Text';

const toastStyles = {
  success: { icon: 'checkmark-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'danger' },
  info: { icon: 'information-circle', color: 'info' },
} as const;

type ToastType = keyof typeof toastStyles;

function ToastCard({ type, message }: { type: ToastType; message?: string }) {
  const { icon, color } = toastStyles[type];
  return (
    <View
      role="status"
      className="w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-control border border-muted/50 bg-card px-4 py-3"
      style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)' }}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" className="shrink">
        {message}
      </Text>
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard type="info" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 64} />;
}

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message });
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
