import { useController, type FieldValues } from 'react-hook-form';

import { formatRupiahDigits, parseRupiah } from '@/utils/numbers';

import { Text } from '../Text';
import { LabeledInput } from './LabeledInput';
import type { TextFieldProps } from './TextField';

/** Holds whole rupiah as a number, or null while empty. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  ...props
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledInput
      ref={ref}
      value={value == null ? '' : formatRupiahDigits(value)}
      onChangeText={(text) => onChange(parseRupiah(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode="numeric"
      prefix={<Text color="muted">Rp</Text>}
      {...props}
    />
  );
}
