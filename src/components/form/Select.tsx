import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import type { SelectProps } from './types';

/** Android and the browser open their own menu from a transparent picker over the app's frame. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInvalid,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      <Text aria-hidden color={selectedOption ? 'foreground' : 'muted'} className="flex-1 py-3">
        {selectedOption?.label ?? t('form.choose')}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
      <View className="absolute inset-0">
        <Picker<Value | ''>
          accessibilityLabel={label}
          prompt={label}
          selectedValue={selectedOption?.value ?? ''}
          onValueChange={(newValue) => onChange(newValue as Value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.picker,
            Platform.OS === 'web' && { backgroundColor: colors.card, color: colors.foreground },
          ]}
        >
          {!selectedOption && <Picker.Item label={t('form.choose')} value="" enabled={false} />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </InputFrame>
  );
}

// TalkBack skips a view whose opacity is exactly 0.
const styles = StyleSheet.create({ picker: { height: '100%', fontSize: 16, opacity: 0.002 } });
