import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '../types';
import { Field, type ControlledFieldProps } from './Field';
import { Select } from './Select';

type SelectFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> & {
  options: Option<string>[];
};

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labelProps
}: SelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...labelProps}>
      <Select
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
