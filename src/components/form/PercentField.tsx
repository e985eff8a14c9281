import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatNumber, parsePercent } from '@/utils/numbers';

import { Text } from '../Text';
import { LabeledInput } from './LabeledInput';
import type { TextFieldProps } from './TextField';

/** Holds a number, null while empty, or NaN while the text is not a percentage. */
export function PercentField<Values extends FieldValues>({
  control,
  name,
  ...props
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  // "45," stays as typed, until code sets another value.
  const isTypedTextCurrent = Object.is(parsePercent(typedText), value);
  const formattedValue = Number.isFinite(value) ? formatNumber(value) : '';

  function changeText(text: string) {
    setTypedText(text);
    onChange(parsePercent(text));
  }

  return (
    <LabeledInput
      ref={ref}
      value={isTypedTextCurrent ? typedText : formattedValue}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode="decimal"
      suffix={<Text color="muted">%</Text>}
      {...props}
    />
  );
}
