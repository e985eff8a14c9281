import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchReport } from '../services/reportService';
import type { ReportDetail, ReportSummary } from '../types';
import { reportKeys } from './reportKeys';

/** Until the detail loads, and offline, `data` is the report's list entry with no timeline. */
export function useReportQuery(reportId: string, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  const listedReport = useMemo((): ReportDetail | undefined => {
    const summary = queryClient
      .getQueriesData<InfiniteData<{ items: ReportSummary[] }>>({ queryKey: reportKeys.lists })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find(({ id }) => id === reportId);
    return summary && { ...summary, author_name: null, timeline: [], linked_reports: [] };
  }, [queryClient, reportId]);

  return useQuery({
    queryKey: reportKeys.detail(reportId),
    queryFn: () => fetchReport(reportId),
    enabled,
    placeholderData: listedReport,
    // A push opens the report straight after its status changed.
    staleTime: 0,
    meta: { persist: true },
  });
}

export type ReportQuery = ReturnType<typeof useReportQuery>;
