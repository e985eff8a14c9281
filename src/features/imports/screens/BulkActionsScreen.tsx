import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { showToast } from '@/components/Toast';
import { useProjectsQuery } from '@/features/project-list/hooks/useProjectsQuery';
import { filterProjects } from '@/features/project-list/utils/filterProjects';
import { formatNumber } from '@/utils/numbers';

import { AssignSheet } from '../components/AssignSheet';
import { ProjectChecklist } from '../components/ProjectChecklist';
import { PublishDialog } from '../components/PublishDialog';

const SCOPES = ['unpublished', 'unassigned'] as const;
const scopeTests = {
  unpublished: (project: Schema<'ProjectSummary'>) => !project.published,
  unassigned: (project: Schema<'ProjectSummary'>) => project.supervisor_ids.length === 0,
};

export function BulkActionsScreen() {
  const { t } = useTranslation('imports');
  const query = useProjectsQuery();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('unpublished');
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [openAction, setOpenAction] = useState<'publish' | 'assign' | null>(null);

  const allProjects = query.data ?? [];
  const projects = filterProjects(allProjects, { searchText, isInScope: scopeTests[scope] });
  // An action never touches a checked project that the search or the scope hides.
  const selected = projects.filter(({ id }) => checkedIds.has(id));
  const unpublished = selected.filter(scopeTests.unpublished);

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        label={t('bulk.assign', { total: formatNumber(selected.length) })}
        disabled={selected.length === 0}
        onPress={() => setOpenAction('assign')}
        className="grow"
      />
      <Button
        label={t('bulk.publish', { total: formatNumber(unpublished.length) })}
        disabled={unpublished.length === 0}
        onPress={() => setOpenAction('publish')}
        className="grow"
      />
    </View>
  );

  return (
    <Screen title={t('bulk.title')} width="form" footer={footer}>
      <View className="px-4 pb-2 pt-4">
        <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('bulk.search')} />
      </View>
      <ChipRow>
        {SCOPES.map((name) => (
          <Chip
            key={name}
            label={`${t(`bulk.${name}`)} ${formatNumber(allProjects.filter(scopeTests[name]).length)}`}
            isSelected={name === scope}
            onPress={() => setScope(name)}
          />
        ))}
      </ChipRow>
      <QueryState query={query}>
        {() => (
          <ProjectChecklist
            projects={projects}
            checkedIds={checkedIds}
            emptyTitle={searchText ? t('bulk.noMatches') : t(`bulk.empty.${scope}`)}
            onChange={setCheckedIds}
          />
        )}
      </QueryState>
      <PublishDialog
        isVisible={openAction === 'publish'}
        projectIds={unpublished.map(({ id }) => id)}
        onClose={() => setOpenAction(null)}
        onPublished={() => showToast(t('publish.done', { count: unpublished.length }))}
      />
      <AssignSheet
        isVisible={openAction === 'assign'}
        projectIds={selected.map(({ id }) => id)}
        onClose={() => setOpenAction(null)}
        onAssigned={(names) => showToast(t('assign.done', { names: names.join(', ') }))}
      />
    </Screen>
  );
}
