import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/session/useSession';

import { useProjectsQuery } from '../hooks/useProjectsQuery';

export function NoProjectsState() {
  const { t } = useTranslation('projectList');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { refetch, isFetching } = useProjectsQuery();
  return (
    <EmptyState
      illustration="cone"
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.message')}
      action={
        isAdmin
          ? {
              label: t('empty.addFirst'),
              icon: 'add',
              onPress: () => navigation.navigate('ProjectEditor'),
            }
          : {
              label: t('empty.refresh'),
              variant: 'secondary',
              icon: 'refresh',
              isLoading: isFetching,
              onPress: () => refetch(),
            }
      }
    />
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation('projectList');
  return (
    <EmptyState
      illustration="road"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.clear'), variant: 'secondary', onPress: onClear }}
    />
  );
}
