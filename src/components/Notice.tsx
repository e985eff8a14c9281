import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const defaultIcons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

type NoticeProps = PropsWithChildren<{
  message: string;
  title?: string;
  color?: keyof typeof defaultIcons;
  icon?: IconName;
}>;

/** A tinted inline message. Children, such as a text button, go under it. */
export function Notice({ message, title, color = 'info', icon, children }: NoticeProps) {
  const { getTint } = useTheme();
  const isError = color === 'danger';

  useEffect(() => {
    // VoiceOver has no live regions.
    if (isError && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row gap-2.5 rounded-control p-3"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={icon ?? defaultIcons[color]} size={18} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {title ? (
          <Text variant="caption" weight="bold">
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {children}
      </View>
    </View>
  );
}
