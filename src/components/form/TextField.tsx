import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from './Field';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';

export type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values> &
  LabeledInputProps;

/** `maxLength` shows a counter. It does not cut pasted text: the schema reports the excess. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  ...props
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  return (
    <LabeledInput
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counter={maxLength ? `${text.length}/${maxLength}` : undefined}
      {...props}
    />
  );
}
