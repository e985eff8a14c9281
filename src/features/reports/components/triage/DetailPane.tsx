import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStatus } from '@/api/ApiError';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { useReportQuery } from '../../hooks/useReportQuery';
import { useReportTitle } from '../../hooks/useReportTitle';
import { ChangeStatusButton } from '../detail/ChangeStatusButton';
import { ReportContent } from '../detail/ReportContent';

type DetailPaneProps = {
  reportId: string;
  onOpenReport: (reportId: string) => void;
  onClose: () => void;
};

export function DetailPane({ reportId, onOpenReport, onClose }: DetailPaneProps) {
  const { t } = useTranslation();
  const query = useReportQuery(reportId);
  const report = hasStatus(query.error, 404) ? undefined : query.data;
  const title = useReportTitle(report);

  return (
    <View role="region" aria-label={title} className="flex-1">
      <View className="min-h-[68px] flex-row items-center gap-2 border-b border-border pl-4 pr-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {report && <ChangeStatusButton report={report} />}
        <IconButton icon="close" color="muted" label={t('actions.close')} onPress={onClose} />
      </View>
      <ReportContent query={query} onOpenReport={onOpenReport} />
    </View>
  );
}
