import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SearchBar } from '@/components/SearchBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';

import { ChoiceRow } from './ChoiceRow';

const MAX_COUNT_WITHOUT_SEARCH = 8;

type SupervisorChecklistProps = {
  selectedIds: string[];
  /** Receives the IDs sorted, so that one set of supervisors always compares as equal. */
  onChange: (ids: string[]) => void;
  /** Closes the enclosing sheet, which would otherwise cover the staff editor. */
  onClose: () => void;
};

export function SupervisorChecklist({ selectedIds, onChange, onClose }: SupervisorChecklistProps) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const query = useStaffQuery();
  const [searchText, setSearchText] = useState('');
  const supervisors =
    query.data?.filter(({ role, active }) => role === 'supervisor' && active) ?? [];
  const matches = supervisors.filter(({ display_name: name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function toggleSupervisor(id: string) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id].sort());
  }

  function openStaffEditor() {
    onClose();
    navigation.navigate('StaffEditor');
  }

  if (query.data && supervisors.length === 0) {
    return (
      <Notice message={t('supervisors.none')}>
        <Button variant="text" label={t('supervisors.addAccount')} onPress={openStaffEditor} />
      </Notice>
    );
  }
  return (
    <QueryState query={query} skeleton={<Skeleton className="h-24 w-full" />}>
      {() => (
        <View>
          {supervisors.length > MAX_COUNT_WITHOUT_SEARCH && (
            <SearchBar
              placeholder={t('supervisors.search')}
              value={searchText}
              onChangeText={setSearchText}
              className="mb-2"
            />
          )}
          {matches.length === 0 && <Text color="muted">{t('supervisors.noMatches')}</Text>}
          {matches.map(({ id, display_name: name }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              label={name}
              isChecked={selectedIds.includes(id)}
              onPress={() => toggleSupervisor(id)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}
