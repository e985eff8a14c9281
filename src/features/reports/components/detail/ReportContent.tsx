import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useMarkReportAlertRead } from '@/features/alerts/hooks/useMarkReportAlertRead';
import { useSession } from '@/session/useSession';
import { formatDateTime } from '@/utils/dates';

import { useMarkReadOnView } from '../../hooks/useReportMutations';
import type { ReportQuery } from '../../hooks/useReportQuery';
import type { ReportDetail } from '../../types';
import { ReportStatusPill } from '../ReportStatusPill';
import { LinkedReports } from './LinkedReports';
import { LocationCard } from './LocationCard';
import { PhotoGallery } from './PhotoGallery';
import { Timeline } from './Timeline';

const CONTENT_CLASS_NAME = 'w-full max-w-form gap-4 self-center p-4';

type ReportContentProps = { query: ReportQuery; onOpenReport: (reportId: string) => void };

/** A report in full, for its own screen and for the desktop's triage pane. */
export function ReportContent(props: ReportContentProps) {
  const { t } = useTranslation('reports');
  const skeleton = (
    <View className={CONTENT_CLASS_NAME}>
      <Skeleton className="h-52" />
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-5 w-4/5" />
      <Skeleton className="h-40" />
    </View>
  );
  return (
    <QueryState query={props.query} skeleton={skeleton} notFoundTitle={t('detail.notFound')}>
      {(report) => <LoadedContent report={report} {...props} />}
    </QueryState>
  );
}

function LoadedContent({
  report,
  query,
  onOpenReport,
}: ReportContentProps & { report: ReportDetail }) {
  const { t } = useTranslation(['reports', 'common']);
  const { isStaff } = useSession();
  const refreshControl = useRefreshControl(query);
  useMarkReadOnView(report);
  useMarkReportAlertRead(report.id);

  const authorName = report.author_id ? report.author_name : t('detail.deletedAuthor');
  const byline = [isStaff && authorName, formatDateTime(report.recorded_at)].filter(Boolean);

  return (
    <ScrollView refreshControl={refreshControl} contentContainerClassName={CONTENT_CLASS_NAME}>
      <PhotoGallery report={report} />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="overline">{t(`common:category.${report.category}`)}</Text>
          <ReportStatusPill status={report.status} />
        </View>
        <Text selectable variant="cardTitle" weight="semibold">
          {report.description}
        </Text>
        <Text variant="caption" color="muted">
          {byline.join(' · ')}
        </Text>
      </View>
      {!isStaff && report.duplicate_of_id ? (
        <Notice icon="people" message={t('detail.linkedNotice')} />
      ) : null}
      <Timeline report={report} isOffline={query.isPaused} />
      <LocationCard report={report} hasDirections={isStaff} />
      {report.linked_reports.length > 0 && (
        <LinkedReports report={report} onOpenReport={onOpenReport} />
      )}
    </ScrollView>
  );
}
