import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';

import { reportStatusStyles } from '../reportStyles';
import type { ReportStatus } from '../types';

export function ReportStatusPill({ status }: { status: ReportStatus }) {
  const { t } = useTranslation('reports');
  return <Pill label={t(`status.${status}`)} {...reportStatusStyles[status]} />;
}
