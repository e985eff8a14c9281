import { Platform, Switch, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Text } from '../Text';

// react-native-web colours the active thumb teal unless it gets this extra prop.
const webSwitchProps = Platform.OS === 'web' ? { activeThumbColor: 'white' } : {};

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        thumbColor="white"
        trackColor={{ false: colors.muted, true: colors.accent }}
        {...webSwitchProps}
      />
    </View>
  );
}
