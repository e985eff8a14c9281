import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type ControlledFieldProps } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';

import { STAFF_ROLES } from '../schemas';

export function RoleField<Values extends FieldValues>({
  control,
  name,
  label,
}: ControlledFieldProps<Values>) {
  const { t } = useTranslation(['staff', 'common']);
  const { field } = useController({ control, name });
  const role: (typeof STAFF_ROLES)[number] = field.value;
  return (
    <Field label={label} hint={t(`editor.roleHints.${role}`)}>
      <SegmentedControl
        label={label}
        options={STAFF_ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
        value={role}
        onChange={field.onChange}
      />
    </Field>
  );
}
