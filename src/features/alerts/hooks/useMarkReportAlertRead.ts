import { useEffect } from 'react';

import { useAlertsQuery } from './useAlertsQuery';
import { useMarkAlertsRead } from './useMarkAlertsRead';

/** A report that is opened from triage or from a push needs no second visit to clear its alert. */
export function useMarkReportAlertRead(reportId: string): void {
  const { mutate: markRead, isIdle } = useMarkAlertsRead();
  const alertId = useAlertsQuery().data?.alerts.find(
    (alert) => alert.target_id === reportId && !alert.read,
  )?.id;

  useEffect(() => {
    // A failed request makes the alert unread again, which must not start another request.
    if (alertId && isIdle) markRead({ alertId });
  }, [alertId, isIdle, markRead]);
}
