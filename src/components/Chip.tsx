import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: ColorName;
  icon?: IconName;
};

export function Chip({ label, isSelected, onPress, dotColor, icon }: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      // The browser reads aria-pressed; iOS and Android read accessibilityState.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="min-h-11 justify-center rounded-full py-1"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card',
        )}
      >
        {dotColor && (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[dotColor] }} />
        )}
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A scrolling row of chips with its own side gutters. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
