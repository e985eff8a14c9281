import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/theme/useTheme';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton } from './PickerButton';
import type { SelectProps } from './types';

/** The iOS picker is an inline wheel, so it goes in a sheet. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInvalid,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedOption = selectedOption ?? options[0];

  function confirmOption() {
    // The wheel reports no change for the option that it opened on.
    if (!selectedOption && displayedOption) onChange(displayedOption.value);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={t('form.choose')}
        icon="chevron-down"
        isInvalid={isInvalid}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        hasOwnGestures
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <Picker
          testID="select-wheel"
          selectedValue={displayedOption?.value}
          onValueChange={(newValue) => onChange(newValue)}
          itemStyle={{ color: colors.foreground }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
        <Button label={t('actions.done')} onPress={confirmOption} />
      </Sheet>
    </>
  );
}
