import { useController, type FieldValues } from 'react-hook-form';

import { DateInput } from './DateInput';
import { Field, type ControlledFieldProps } from './Field';
import type { DateInputProps } from './types';

type DateFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> &
  Pick<DateInputProps, 'minimumDate' | 'maximumDate'>;

/** Holds a calendar date, `2027-07-01`, or '' while empty. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  minimumDate,
  maximumDate,
  ...labelProps
}: DateFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...labelProps}>
      <DateInput
        label={labelProps.label}
        value={field.value ?? ''}
        onChange={field.onChange}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
