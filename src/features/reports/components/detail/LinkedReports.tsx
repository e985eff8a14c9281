import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { formatRelativeTime } from '@/utils/dates';

import { useUnlinkReport } from '../../hooks/useReportMutations';
import type { ReportDetail, ReportSummary } from '../../types';
import { formatTicket } from '../../utils/formatTicket';
import { RemoteImage } from '@/features/media/components/RemoteImage';

type LinkedReportsProps = { report: ReportDetail; onOpenReport: (reportId: string) => void };

export function LinkedReports({ report, onOpenReport }: LinkedReportsProps) {
  const { t } = useTranslation('reports');
  const unlink = useUnlinkReport();
  const [target, setTarget] = useState<ReportSummary>(report);
  const [isConfirming, setIsConfirming] = useState(false);
  const targetTicket = formatTicket(target.ticket_number);
  // The group's primary report carries the count.
  const affectedCount = report.affected_count ?? report.linked_reports[0]?.affected_count ?? 1;

  function askToUnlink(linkedReport: ReportSummary) {
    unlink.reset();
    setTarget(linkedReport);
    setIsConfirming(true);
  }

  function unlinkTarget() {
    unlink.mutate(target.id, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('linked.unlinked', { ticket: targetTicket }));
      },
    });
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="cardTitle">
          {t('linked.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('linked.summary', { count: affectedCount })}
        </Text>
      </View>
      {report.linked_reports.map((linkedReport) => {
        const ticket = formatTicket(linkedReport.ticket_number);
        return (
          <View
            key={linkedReport.id}
            className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-border pt-3"
          >
            <Touchable
              onPress={() => onOpenReport(linkedReport.id)}
              className="min-w-48 flex-1 flex-row items-center gap-3"
            >
              <RemoteImage path={linkedReport.thumb_paths[0]} className="h-12 w-12 rounded-lg" />
              <View className="flex-1">
                <Text variant="small" color="muted">
                  {ticket} · {formatRelativeTime(linkedReport.created_at)}
                </Text>
                <Text variant="caption" weight="semibold" numberOfLines={2}>
                  {linkedReport.description}
                </Text>
              </View>
            </Touchable>
            <Button
              variant="text"
              label={t('linked.unlink')}
              aria-label={`${t('linked.unlink')} ${ticket}`}
              onPress={() => askToUnlink(linkedReport)}
            />
          </View>
        );
      })}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('linked.unlinkTitle', { ticket: targetTicket })}
        message={t('linked.unlinkMessage')}
        confirmLabel={t('linked.unlink')}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={unlinkTarget}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
