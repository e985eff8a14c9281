import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SettingsGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="overline" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <View className="ml-12 h-px bg-border" />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

type SettingsRowProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  /** The current value, at the right. */
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
};

export function SettingsRow({
  icon,
  label,
  onPress,
  description,
  value,
  accessory = <Icon name="chevron-forward" size={18} color="muted" />,
  isDestructive = false,
}: SettingsRowProps) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 web:hover:bg-foreground/5"
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />
      <View className="flex-1">
        <Text variant="label" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {accessory}
    </Touchable>
  );
}
