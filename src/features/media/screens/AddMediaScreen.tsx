import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useCanRecordProgress } from '@/features/projects/hooks/useCanRecordProgress';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import { useScreenParams } from '@/navigation/hooks';

import { AddMediaForm } from '../components/AddMediaForm';

export function AddMediaScreen() {
  const { t } = useTranslation('media');
  const { projectId } = useScreenParams<'AddMedia'>();
  const query = useProjectQuery(projectId);
  const canAdd = useCanRecordProgress(query.data);

  if (query.data && canAdd) return <AddMediaForm project={query.data} />;
  return (
    <Screen title={t('add.title')} width="form">
      <QueryState query={query} skeleton={<CardListSkeleton count={1} />}>
        {() => (
          <EmptyState
            illustration="hardHat"
            title={t('add.notAssignedTitle')}
            message={t('add.notAssignedMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
