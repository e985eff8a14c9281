import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schema } from '@/api/types';
import { useSession } from '@/session/useSession';

import {
  changeReportStatus,
  deleteReport,
  markReportRead,
  unlinkReport,
} from '../services/reportService';
import type { ReportSummary } from '../types';
import { reportKeys } from './reportKeys';

function useInvalidateReports() {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: reportKeys.all });
}

export function useChangeStatus(reportId: string) {
  const queryClient = useQueryClient();
  const invalidateReports = useInvalidateReports();
  return useMutation({
    mutationFn: (update: Schema<'ReportUpdate'>) => changeReportStatus(reportId, update),
    onSuccess: (report) => {
      queryClient.setQueryData(reportKeys.detail(reportId), report);
      invalidateReports();
    },
  });
}

export function useUnlinkReport() {
  return useMutation({ mutationFn: unlinkReport, onSuccess: useInvalidateReports() });
}

export function useDeleteReport(reportId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReport(reportId),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: reportKeys.detail(reportId) });
      void queryClient.invalidateQueries({ queryKey: reportKeys.lists });
    },
    // Staff may have triaged the report meanwhile.
    onError: useInvalidateReports(),
  });
}

/** Clears the unread mark once the report's author has it on screen. */
export function useMarkReadOnView({ id, author_id, unread, updated_at }: ReportSummary): void {
  const isAuthor = useSession().profile?.id === author_id;
  const { mutate } = useMutation({
    mutationFn: markReportRead,
    networkMode: 'online',
    onSuccess: useInvalidateReports(),
  });
  useEffect(() => {
    if (isAuthor && unread) mutate(id);
  }, [id, isAuthor, mutate, unread, updated_at]);
}
