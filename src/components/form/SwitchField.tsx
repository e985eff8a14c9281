import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from './Field';
import { SwitchRow } from './SwitchRow';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />
  );
}
