import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { SearchBar } from '@/components/SearchBar';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useStaffQuery } from '@/features/staff/hooks/useStaffQuery';

import { ChoiceRow } from './ChoiceRow';

const MAX_COUNT_WITHOUT_SEARCH = 8;

type SupervisorSheetProps = {
  isVisible: boolean;
  selectedIds: string[];
  onToggle: (id: string) => void;
  onClose: () => void;
};

export function SupervisorSheet({
  isVisible,
  selectedIds,
  onToggle,
  onClose,
}: SupervisorSheetProps) {
  const { t } = useTranslation(['projectEditor', 'common']);
  const query = useStaffQuery();
  const [searchText, setSearchText] = useState('');
  const supervisors =
    query.data?.filter(({ role, active }) => role === 'supervisor' && active) ?? [];
  const matches = supervisors.filter(({ display_name: name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <Sheet isVisible={isVisible} title={t('supervisors.choose')} onClose={onClose}>
      {supervisors.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchBar
          placeholder={t('supervisors.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryState query={query} skeleton={<Skeleton className="h-24 w-full" />}>
        {() => (
          <View>
            {matches.length === 0 && (
              <Text color="muted">
                {t(supervisors.length === 0 ? 'supervisors.none' : 'supervisors.noMatches')}
              </Text>
            )}
            {matches.map(({ id, display_name: name }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                label={name}
                isChecked={selectedIds.includes(id)}
                onPress={() => onToggle(id)}
              />
            ))}
          </View>
        )}
      </QueryState>
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}
