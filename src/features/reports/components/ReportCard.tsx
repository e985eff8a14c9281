import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import type { ReportSummary } from '../types';
import { formatTicket } from '../utils/formatTicket';
import { RemoteImage } from '@/features/media/components/RemoteImage';
import { ReportStatusPill } from './ReportStatusPill';

type ReportCardProps = PropsWithChildren<{
  report: ReportSummary;
  onPress: () => void;
  isSelected?: boolean;
}>;

/** A report's photo, ticket, status and description. Children form the footer. */
export function ReportCard({ report, onPress, isSelected = false, children }: ReportCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className={clsx(
        'gap-2.5 border p-[15px]',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
    >
      <View className="flex-row gap-3">
        <RemoteImage path={report.thumb_paths[0]} className="h-16 w-16 rounded-[10px]" />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="overline">
              {formatTicket(report.ticket_number)} · {t(`category.${report.category}`)}
            </Text>
            <ReportStatusPill status={report.status} />
          </View>
          <Text variant="cardTitle" numberOfLines={2}>
            {report.description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
