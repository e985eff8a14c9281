import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { statusStyles } from '@/theme/statusStyles';
import { formatPercent } from '@/utils/numbers';

import type { ProjectSummary } from '../services/projectListService';
import { isLateAndFlagged } from '../utils/filterProjects';

/** What a screen reader announces for a project's card. */
export function useProjectLabel(project: ProjectSummary): string {
  const { t } = useTranslation(['common', 'projectList']);
  return [
    project.name,
    t(`status.${project.status}`),
    isLateAndFlagged(project) && t('status.problematic'),
    !project.published && t('projectList:unpublished'),
    t('progress.comparison', {
      actual: formatPercent(project.actual_pct),
      planned: formatPercent(project.planned_pct),
    }),
  ]
    .filter(Boolean)
    .join(', ');
}

export function ProjectHeading({ project }: { project: ProjectSummary }) {
  const { t } = useTranslation(['common', 'projectList']);
  const isFlagged = isLateAndFlagged(project);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="overline" className="shrink">
          {[t(`category.${project.category}`), project.district].filter(Boolean).join(' · ')}
        </Text>
        <StatusPill status={project.status} completedOnTarget={project.completed_on_target} />
      </View>
      <Text variant="cardTitle" numberOfLines={3}>
        {project.name}
      </Text>
      {(isFlagged || !project.published) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isFlagged && <StatusPill status="problematic" />}
          {!project.published && <Pill icon="eye-off" label={t('projectList:unpublished')} />}
        </View>
      )}
    </View>
  );
}

/** The bar and its figures. Children go at the right of the figures. */
export function ProjectProgress({
  project,
  children,
}: PropsWithChildren<{ project: ProjectSummary }>) {
  const { t } = useTranslation('projectList');
  return (
    <View className="gap-1.5">
      <ProgressBar
        actualPct={project.actual_pct}
        plannedPct={project.planned_pct}
        color={statusStyles[project.status].color}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="caption" color="muted">
          <Text weight="bold" color="foreground">
            {formatPercent(project.actual_pct)}
          </Text>{' '}
          {t('actualAndPlanned', { planned: formatPercent(project.planned_pct) })}
        </Text>
        <View className="flex-row items-center gap-1">{children}</View>
      </View>
    </View>
  );
}
