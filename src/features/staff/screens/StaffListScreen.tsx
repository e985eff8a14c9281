import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { QueryState } from '@/components/QueryState';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { useRefreshControl } from '@/components/useRefreshControl';

import { StaffRow } from '../components/StaffRow';
import { useStaffQuery } from '../hooks/useStaffQuery';
import type { StaffMember } from '../services/staffService';

/** Deactivated accounts come last; the server's order by name holds within each group. */
function searchStaff(staff: StaffMember[], searchText: string): StaffMember[] {
  const term = searchText.trim().toLowerCase();
  const matches = staff.filter(({ display_name, email }) =>
    `${display_name} ${email}`.toLowerCase().includes(term),
  );
  return [...matches.filter(({ active }) => active), ...matches.filter(({ active }) => !active)];
}

export function StaffListScreen() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const query = useStaffQuery();
  const refreshControl = useRefreshControl(query);
  const [searchText, setSearchText] = useState('');

  return (
    <Screen title={t('title')}>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search')}
        className="mx-4 mb-3 mt-4"
      />
      <QueryState query={query} skeleton={<RowListSkeleton />}>
        {(staff) => (
          <FlashList
            data={searchStaff(staff, searchText)}
            keyExtractor={(member) => member.id}
            renderItem={({ item }) => (
              <View className="px-4 pb-2.5">
                <StaffRow
                  member={item}
                  onPress={() => navigation.navigate('StaffEditor', { staffId: item.id })}
                />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
            ListEmptyComponent={
              <EmptyState
                illustration="hardHat"
                title={t('noResults.title')}
                message={t('noResults.message')}
              />
            }
          />
        )}
      </QueryState>
      <FloatingButton
        label={t('add')}
        isExtended
        onPress={() => navigation.navigate('StaffEditor')}
      />
    </Screen>
  );
}
