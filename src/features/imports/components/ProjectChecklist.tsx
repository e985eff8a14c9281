import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { formatNumber } from '@/utils/numbers';

import { CheckboxRow } from './CheckboxRow';

type ProjectSummary = Schema<'ProjectSummary'>;

type ProjectChecklistProps = {
  projects: ProjectSummary[];
  checkedIds: ReadonlySet<string>;
  emptyTitle: string;
  onChange: (checkedIds: ReadonlySet<string>) => void;
};

export function ProjectChecklist({
  projects,
  checkedIds,
  emptyTitle,
  onChange,
}: ProjectChecklistProps) {
  const { t } = useTranslation(['imports', 'common']);

  function setChecked(changedProjects: ProjectSummary[], isChecked: boolean) {
    const ids = new Set(checkedIds);
    changedProjects.forEach(({ id }) => (isChecked ? ids.add(id) : ids.delete(id)));
    onChange(ids);
  }

  function describeProject({ category, district, year, supervisor_ids }: ProjectSummary) {
    const count = supervisor_ids.length;
    const supervisors = count > 0 && t('bulk.supervisorCount', { count });
    return [t(`common:category.${category}`), district, year, supervisors]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <FlashList
      data={projects}
      extraData={checkedIds}
      keyExtractor={(project) => project.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        projects.length > 0 ? (
          <CheckboxRow
            label={t('bulk.selectAll', { total: formatNumber(projects.length) })}
            isChecked={projects.every(({ id }) => checkedIds.has(id))}
            onChange={(isChecked) => setChecked(projects, isChecked)}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyState illustration="road" title={emptyTitle} />}
      renderItem={({ item: project }) => (
        <CheckboxRow
          label={project.name}
          description={describeProject(project)}
          isChecked={checkedIds.has(project.id)}
          onChange={(isChecked) => setChecked([project], isChecked)}
        />
      )}
    />
  );
}
