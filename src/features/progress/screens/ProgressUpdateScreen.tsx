import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { hasStatus } from '@/api/ApiError';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useCanRecordProgress } from '@/features/projects/hooks/useCanRecordProgress';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import { useScreenParams } from '@/navigation/hooks';
import { useEditedItem } from '@/offline';

import { ProgressForm } from '../components/ProgressForm';

export function ProgressUpdateScreen() {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const { projectId, itemId } = useScreenParams<'ProgressUpdate'>();
  const query = useProjectQuery(projectId);
  const canRecord = useCanRecordProgress(query.data);
  // The item as it was on opening: what is typed stays, even if another tab sends the item.
  const [editedItem] = useState(useEditedItem(itemId, 'update'));
  const isItemGone = itemId !== undefined && (!editedItem || editedItem.mayExistOnServer);

  if (query.data && canRecord && !isItemGone && !hasStatus(query.error, 404)) {
    return <ProgressForm project={query.data} editedItem={editedItem} />;
  }

  return (
    <Screen title={t('title')} width="form">
      <ScrollView contentContainerClassName="grow">
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration="hardHat"
              title={t(isItemGone ? 'itemGoneTitle' : 'notAssignedTitle')}
              message={t(isItemGone ? 'itemGoneMessage' : 'notAssignedMessage')}
              action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryState>
      </ScrollView>
    </Screen>
  );
}
