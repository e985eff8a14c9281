import { useState, type ReactNode } from 'react';

import { InputFrame } from '../InputFrame';
import { TextInput, type TextInputProps } from '../TextInput';
import { Field, type FieldLabelProps } from './Field';

export type LabeledInputProps = FieldLabelProps &
  TextInputProps & { error?: string; counter?: string; prefix?: ReactNode; suffix?: ReactNode };

/** The look of every text-based field, with no form binding. */
export function LabeledInput({
  label,
  hint,
  isOptional,
  error,
  counter,
  className,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, hint, isOptional, error, counter, className }}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {prefix}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          style={inputProps.multiline && { minHeight: 104, textAlignVertical: 'top' }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix}
      </InputFrame>
    </Field>
  );
}
