import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';

import type { ProjectDetail } from '../../types';
import { groupChanges, type ChangeGroup } from '../../utils/groupChanges';
import { SectionCard } from '../SectionCard';
import { ChangeDetails } from './ChangeDetails';
import { ChangeReason } from './ChangeReason';

export function ChangeHistory({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('projects');
  return (
    <SectionCard title={t('history.title')}>
      {project.changes.length === 0 && (
        <Text variant="caption" color="muted">
          {t(project.ever_published ? 'history.empty' : 'history.notStarted')}
        </Text>
      )}
      {groupChanges(project.changes).map((changes) => (
        <HistoryEntry key={changes[0].id} changes={changes} />
      ))}
    </SectionCard>
  );
}

function HistoryEntry({ changes }: { changes: ChangeGroup }) {
  const [{ date, author_name: authorName, reason }] = changes;
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1.5 pt-1">
        <View className="h-2.5 w-2.5 rounded-full border-2 border-muted" />
        <View className="w-px flex-1 bg-border" />
      </View>
      <View className="flex-1 gap-2">
        <Text variant="caption" color="muted">
          {authorName ? `${formatDate(date)} · ${authorName}` : formatDate(date)}
        </Text>
        {changes.map((change) => (
          <ChangeDetails key={change.id} change={change} />
        ))}
        <ChangeReason reason={reason} />
      </View>
    </View>
  );
}
