import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SettingsRow } from '@/components/SettingsList';
import { Sheet } from '@/components/Sheet';
import { CardListSkeleton } from '@/components/Skeleton';
import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';

import { getImportErrorMessage } from '../getImportErrorMessage';
import { useAssignProjectsMutation } from '../hooks/useImportMutations';

export function AssignRow({ projectIds }: { projectIds: string[] }) {
  const { t } = useTranslation('imports');
  const staffQuery = useStaffQuery();
  const { mutate, isPending, error } = useAssignProjectsMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [assignedIds, setAssignedIds] = useState<string[]>([]);

  const supervisors = (staffQuery.data ?? []).filter(
    ({ role, active }) => role === 'supervisor' && active,
  );
  const assignedNames = supervisors
    .filter(({ id }) => assignedIds.includes(id))
    .map((supervisor) => supervisor.display_name);
  const availableSupervisors = supervisors.filter(({ id }) => !assignedIds.includes(id));

  function toggleSupervisor(id: string, isSelected: boolean) {
    setSelectedIds((ids) => (isSelected ? [...ids, id] : ids.filter((other) => other !== id)));
  }

  function finishAssignment() {
    setAssignedIds([...assignedIds, ...selectedIds]);
    setSelectedIds([]);
    setIsSheetVisible(false);
  }

  function assignSupervisors() {
    mutate(
      { project_ids: projectIds, supervisor_ids: selectedIds },
      { onSuccess: finishAssignment },
    );
  }

  return (
    <>
      <SettingsRow
        icon="people-outline"
        label={t('assign.label')}
        description={
          assignedNames.length > 0
            ? t('assign.done', { names: assignedNames.join(', ') })
            : t('assign.description')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('assign.label')}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryState query={staffQuery} skeleton={<CardListSkeleton count={1} />}>
          {() => (
            <View className="gap-1">
              {availableSupervisors.map(({ id, display_name }) => (
                <SwitchRow
                  key={id}
                  label={display_name}
                  value={selectedIds.includes(id)}
                  onChange={(isSelected) => toggleSupervisor(id, isSelected)}
                />
              ))}
              {availableSupervisors.length === 0 && <Notice message={t('assign.empty')} />}
            </View>
          )}
        </QueryState>
        {error && <Notice color="danger" message={getImportErrorMessage(error)} />}
        <Button
          label={t('assign.submit', { count: projectIds.length })}
          disabled={selectedIds.length === 0}
          isLoading={isPending}
          onPress={assignSupervisors}
        />
      </Sheet>
    </>
  );
}
