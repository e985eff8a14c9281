import { hasStatus } from '@/api/ApiError';
import { Screen } from '@/components/Screen';
import { useScreenParams, useStackNavigation } from '@/navigation/hooks';
import { useSession } from '@/session/useSession';

import { ChangeStatusButton } from '../components/detail/ChangeStatusButton';
import { DeleteReportButton } from '../components/detail/DeleteReportButton';
import { ReportContent } from '../components/detail/ReportContent';
import { useReportQuery } from '../hooks/useReportQuery';
import { useReportTitle } from '../hooks/useReportTitle';

export function ReportDetailScreen() {
  const navigation = useStackNavigation();
  const { isStaff } = useSession();
  const { reportId } = useScreenParams<'ReportDetail'>();
  const query = useReportQuery(reportId);
  const report = hasStatus(query.error, 404) ? undefined : query.data;
  const title = useReportTitle(report);

  return (
    <Screen
      title={title}
      width="full"
      actions={!isStaff && report && <DeleteReportButton report={report} />}
      footer={isStaff && report && <ChangeStatusButton report={report} />}
    >
      <ReportContent
        query={query}
        onOpenReport={(linkedId) => navigation.push('ReportDetail', { reportId: linkedId })}
      />
    </Screen>
  );
}
