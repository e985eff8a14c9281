import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parseCalendarDate } from '@/utils/dates';

/** Picks a date in a DateField through the current platform's picker. */
export function pickDate(label: string, calendarDate: string): void {
  const date = parseCalendarDate(calendarDate);
  fireEvent.press(screen.getByLabelText(label));
  if (Platform.OS === 'android') {
    const pickerProps = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    act(() => {
      pickerProps?.onValueChange?.(
        { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
        date,
      );
    });
  } else {
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

/** Picks an option of a SelectField through the current platform's picker. */
export function selectOption(label: string, value: string): void {
  if (Platform.OS === 'android') {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
  } else {
    fireEvent.press(screen.getByLabelText(label));
    fireEvent(screen.getByTestId('select-wheel'), 'valueChange', value);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}
