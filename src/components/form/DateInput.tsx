import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getLanguage } from '@/i18n/i18n';
import { useTheme } from '@/theme/useTheme';
import { formatDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton } from './PickerButton';
import type { DateInputProps } from './types';

/** Android opens its own dialog. iOS has only an inline calendar, which goes in a sheet. */
export function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  isInvalid,
}: DateInputProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const displayedDate = value || minimumDate || maximumDate || toCalendarDate(new Date());
  const pickerProps = {
    mode: 'date' as const,
    value: parseCalendarDate(displayedDate),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetVisible(true);
  }

  function confirmDate() {
    // The calendar reports no change for the date that it opened on.
    onChange(displayedDate);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value ? formatDate(value) : undefined}
        placeholder={t('form.chooseDate')}
        icon="calendar-outline"
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {Platform.OS === 'ios' && (
        <Sheet
          hasOwnGestures
          isVisible={isSheetVisible}
          title={label}
          onClose={() => setIsSheetVisible(false)}
        >
          <DateTimePicker
            {...pickerProps}
            display="inline"
            locale={getLanguage()}
            themeVariant={scheme}
            accentColor={colors['accent-text']}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('actions.done')} onPress={confirmDate} />
        </Sheet>
      )}
    </>
  );
}
