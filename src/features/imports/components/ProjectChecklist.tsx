import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';
import { ChoiceRow } from '@/features/projects/components/ChoiceRow';
import { formatNumber } from '@/utils/numbers';

const ROW_CLASS_NAME = 'mx-4 border-b border-border';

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
  const areAllChecked = projects.every(({ id }) => checkedIds.has(id));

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
          <ChoiceRow
            role="checkbox"
            className={ROW_CLASS_NAME}
            label={t('bulk.selectAll', { total: formatNumber(projects.length) })}
            isChecked={areAllChecked}
            onPress={() => setChecked(projects, !areAllChecked)}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyState illustration="road" title={emptyTitle} />}
      renderItem={({ item: project }) => (
        <ChoiceRow
          role="checkbox"
          className={ROW_CLASS_NAME}
          label={project.name}
          description={describeProject(project)}
          isChecked={checkedIds.has(project.id)}
          onPress={() => setChecked([project], !checkedIds.has(project.id))}
        />
      )}
    />
  );
}
