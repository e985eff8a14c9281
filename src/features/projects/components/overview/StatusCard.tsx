import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RemoteImage } from '@/features/media/components/RemoteImage';
import { statusStyles } from '@/theme/statusStyles';
import { countDaysBetween, formatDate } from '@/utils/dates';

import type { ProjectDetail } from '../../types';
import { PercentBar } from '../PercentBar';

function describeTimeLeft(project: ProjectDetail, t: TFunction<'projects'>): string {
  const [currentUpdate] = project.updates;
  if (project.status === 'completed' && currentUpdate) {
    return t('overview.completedOn', { date: formatDate(currentUpdate.date) });
  }
  const daysUntilStart = countDaysBetween(project.today, project.start_date);
  const daysUntilEnd = countDaysBetween(project.today, project.end_date);
  if (daysUntilStart > 0) return t('overview.startsIn', { count: daysUntilStart });
  if (daysUntilEnd > 0) return t('overview.daysLeft', { count: daysUntilEnd });
  if (daysUntilEnd < 0) return t('overview.daysOverdue', { count: -daysUntilEnd });
  return t('overview.endsToday');
}

type StatusCardProps = { project: ProjectDetail; onOpenMedia: () => void };

export function StatusCard({ project, onOpenMedia }: StatusCardProps) {
  const { t } = useTranslation('projects');
  return (
    <Card isPadded={false}>
      {project.cover_path !== null && (
        <Touchable aria-label={t('overview.openMedia')} onPress={onOpenMedia}>
          <RemoteImage path={project.cover_path} style={{ aspectRatio: 2 }} />
        </Touchable>
      )}
      <View className="gap-3 p-4">
        <PercentBar
          label={t('overview.physicalProgress')}
          pct={project.actual_pct}
          plannedPct={project.planned_pct}
          color={statusStyles[project.status].color}
        />
        <Text color={project.physical_note ? 'foreground' : 'muted'}>
          {project.physical_note || t('overview.noNote')}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="calendar-outline" size={15} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            {describeTimeLeft(project, t)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
