import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { statusStyles, type ProjectStatus } from '@/theme/statusStyles';

import { Pill } from './Pill';

type StatusPillProps = { status: ProjectStatus; completedOnTarget?: boolean | null };

export const StatusPill = memo(function StatusPill({ status, completedOnTarget }: StatusPillProps) {
  const { t } = useTranslation();
  const { color, icon } = statusStyles[status];
  const labelKey = status === 'completed' && completedOnTarget ? 'completed_on_target' : status;
  return <Pill label={t(`status.${labelKey}`)} color={color} icon={icon} />;
});
