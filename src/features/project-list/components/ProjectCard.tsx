import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countDaysBetween, formatDate } from '@/utils/dates';

import type { ProjectSummary } from '../services/projectListService';
import { ProjectHeading, ProjectProgress, useProjectLabel } from './ProjectCardParts';

interface ProjectCardProps {
  project: ProjectSummary;
  /** From useToday. */
  today: string;
  isSelected?: boolean;
  onPress: (project: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  today,
  isSelected = false,
  onPress,
}: ProjectCardProps) {
  const { t } = useTranslation('projectList');
  const endDate = formatDate(project.end_date);
  const label = `${useProjectLabel(project)}, ${t('endsOn', { date: endDate })}`;

  function describeDeadline(): string {
    const dayCount =
      project.status === 'near_deadline' ? countDaysBetween(today, project.end_date) : -1;
    if (dayCount < 0) return endDate;
    return dayCount === 0
      ? t('endsToday')
      : t('daysLeft', { count: dayCount, date: formatDate(project.end_date, 'd MMM') });
  }

  return (
    <Card
      aria-label={label}
      onPress={() => onPress(project)}
      className={clsx(
        'grow justify-between gap-2 border',
        isSelected ? 'border-accent-text' : 'border-transparent',
      )}
    >
      <ProjectHeading project={project} />
      <ProjectProgress project={project}>
        <Icon name="calendar-outline" size={14} color="muted" />
        <Text variant="caption" color="muted">
          {describeDeadline()}
        </Text>
      </ProjectProgress>
    </Card>
  );
});
