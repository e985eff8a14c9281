import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { LocationField } from '@/features/map/components/LocationField';
import { PROJECT_CATEGORIES } from '@/features/project-list/utils/parseFilters';

import type { ProjectFormControl } from '../hooks/useProjectForm';
import { MAX_LENGTHS } from '../utils/limits';
import { FormSection } from './FormSection';

export function WorkSection({ control }: { control: ProjectFormControl }) {
  const { t } = useTranslation(['projectEditor', 'projects', 'common']);
  const location = useController({ control, name: 'location' });
  const address = useController({ control, name: 'address' });

  return (
    <FormSection title={t('sections.work')}>
      <TextField
        control={control}
        name="name"
        label={t('projects:fields.name')}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        // A contract's name rarely fits one line of a phone.
        multiline
        submitBehavior="blurAndSubmit"
      />
      <SelectField
        control={control}
        name="category"
        label={t('projects:fields.category')}
        options={PROJECT_CATEGORIES.map((value) => ({
          value,
          label: t(`common:category.${value}`),
        }))}
      />
      <LocationField
        coordinates={location.field.value}
        onChangeCoordinates={location.field.onChange}
        error={location.fieldState.error?.message}
        address={address.field.value}
        onChangeAddress={address.field.onChange}
        addressError={address.fieldState.error?.message}
        addressMaxLength={MAX_LENGTHS.address}
      />
      <TextField
        control={control}
        name="description"
        label={t('projects:fields.description')}
        maxLength={MAX_LENGTHS.note}
        isOptional
        multiline
      />
    </FormSection>
  );
}
