import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { useReportQuery } from '../../hooks/useReportQuery';
import { formatTicket } from '../../utils/formatTicket';
import { ReportStatusPill } from '../ReportStatusPill';
import { TriageCard } from './TriageCard';

type PinnedReportProps = { pin: Schema<'ReportPin'>; isOnlyPin: boolean; onPress: () => void };

/** A row built from the pin alone. A single pin also loads its report, to show the full card. */
export function PinnedReport({ pin, isOnlyPin, onPress }: PinnedReportProps) {
  const { t } = useTranslation();
  const report = useReportQuery(pin.id, { enabled: isOnlyPin }).data;

  if (isOnlyPin && report) return <TriageCard report={report} onPress={onPress} />;
  return (
    <Touchable
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3.5"
    >
      <Text variant="label">
        {formatTicket(pin.ticket_number)} · {t(`category.${pin.category}`)}
      </Text>
      <ReportStatusPill status={pin.status} />
    </Touchable>
  );
}
