import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ClusterMap } from '@/features/map/components/ClusterMap';
import { PinSheet } from '@/features/map/components/PinSheet';
import type { MapPin } from '@/features/map/types';
import { useIsDesktop } from '@/theme/useIsDesktop';
import { formatNumber } from '@/utils/numbers';

import { useTriageMapQuery } from '../../hooks/useTriageQueries';
import { formatTicket } from '../../utils/formatTicket';
import { PinnedReport } from './PinnedReport';
import type { TriageResultsProps } from './TriageList';

export function TriageMap({ filterState, selectedId, onOpenReport }: TriageResultsProps) {
  const { t } = useTranslation(['reports', 'common']);
  const isDesktop = useIsDesktop();
  const query = useTriageMapQuery(filterState.filters);
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const [sheetHeight, setSheetHeight] = useState(0);
  const reports = query.data?.items;
  const pressedReports = reports?.filter(({ id }) => pressedIds.includes(id)) ?? [];

  const pins = useMemo(
    () =>
      reports?.map(({ id, ticket_number, category, status, lat, lng }): MapPin => {
        const name = `${formatTicket(ticket_number)} ${t(`common:category.${category}`)}`;
        return { id, lat, lng, status, label: `${name}, ${t(`status.${status}`)}` };
      }),
    [reports, t],
  );
  const closeSheet = useCallback(() => setPressedIds([]), []);
  const selectPins = useCallback(
    (ids: string[]) => {
      const directlyOpenedId = isDesktop && ids.length === 1 ? ids[0] : undefined;
      setPressedIds(directlyOpenedId ? [] : ids);
      if (directlyOpenedId) onOpenReport(directlyOpenedId);
    },
    [isDesktop, onOpenReport],
  );

  return (
    <QueryState query={query} skeleton={<Skeleton className="h-screen" />}>
      {({ items, is_truncated }) => (
        <View className="flex-1 overflow-hidden">
          <ClusterMap
            label={t('triage.mapLabel')}
            pins={pins}
            selectedPinId={pressedReports[0]?.id ?? selectedId}
            bottomInset={pressedReports.length > 0 ? sheetHeight : 0}
            onSelectPins={selectPins}
            onPress={closeSheet}
          />
          {(is_truncated || items.length === 0) && (
            <View className="pointer-events-none absolute inset-x-4 top-3 items-center">
              <Card role="status" isPadded={false} className="border border-border px-3.5 py-2">
                <Text variant="caption">
                  {is_truncated
                    ? t('triage.mapTruncated', { pinCount: formatNumber(items.length) })
                    : t(filterState.isFiltered ? 'triage.noResultsTitle' : 'list.emptyTitle')}
                </Text>
              </Card>
            </View>
          )}
          {pressedReports.length > 0 && (
            <PinSheet
              label={t('triage.selectedReports')}
              onClose={closeSheet}
              onChangeHeight={setSheetHeight}
            >
              {pressedReports.map((pin) => (
                <PinnedReport
                  key={pin.id}
                  pin={pin}
                  isOnlyPin={pressedReports.length === 1}
                  onPress={() => onOpenReport(pin.id)}
                />
              ))}
            </PinSheet>
          )}
        </View>
      )}
    </QueryState>
  );
}
