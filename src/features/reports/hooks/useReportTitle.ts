import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '../types';
import { formatTicket } from '../utils/formatTicket';

export function useReportTitle(report: ReportSummary | undefined): string {
  const { t } = useTranslation('reports');
  return t('detail.title', { ticket: report ? formatTicket(report.ticket_number) : '' }).trim();
}
