import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SupervisorChecklist } from '@/features/projects/components/SupervisorChecklist';
import type { ProjectDetail } from '@/features/projects/types';
import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';

import type { ProjectFormControl } from '../hooks/useProjectForm';

type SupervisorsFieldProps = {
  control: ProjectFormControl;
  /** Names the saved supervisors while the staff list has not loaded. */
  savedSupervisors: ProjectDetail['supervisors'];
};

export function SupervisorsField({ control, savedSupervisors }: SupervisorsFieldProps) {
  const { t } = useTranslation(['projectEditor', 'projects', 'common']);
  const { field, fieldState } = useController({ control, name: 'supervisor_ids' });
  const { data: staff = savedSupervisors } = useStaffQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedIds = field.value;
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <Field
      label={t('projects:fields.supervisor_ids')}
      hint={t('supervisors.hint')}
      error={fieldState.error?.message}
      isOptional
    >
      <Card isPadded={false}>
        {staff
          .filter(({ id }) => selectedIds.includes(id))
          .map(({ id, display_name: name }) => (
            <View
              key={id}
              className="flex-row items-center gap-3 border-b border-border py-1 pl-4 pr-1"
            >
              <Avatar name={name} size={30} />
              <Text className="flex-1">{name}</Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('supervisors.remove', { name })}
                onPress={() => field.onChange(selectedIds.filter((otherId) => otherId !== id))}
              />
            </View>
          ))}
        <Button
          variant="text"
          icon="person-add-outline"
          label={t('supervisors.choose')}
          onPress={() => setIsSheetVisible(true)}
          className="mx-3 my-0.5 self-start"
        />
      </Card>
      <Sheet isVisible={isSheetVisible} title={t('supervisors.choose')} onClose={closeSheet}>
        <SupervisorChecklist
          selectedIds={selectedIds}
          onChange={field.onChange}
          onClose={closeSheet}
        />
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </Sheet>
    </Field>
  );
}
