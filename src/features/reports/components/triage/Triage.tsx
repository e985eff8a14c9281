import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/Screen';
import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { useTriageFilters } from '../../hooks/useTriageFilters';
import { DetailPane } from './DetailPane';
import { TriageHeader } from './TriageHeader';
import { TriageList } from './TriageList';
import { TriageMap } from './TriageMap';

/** The staff's Reports tab. A desktop shows the selected report beside the list or the map. */
export function Triage() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const params = useScreenParams<'Reports'>();
  const setParams = useSetScreenParams<'Reports'>();
  const filterState = useTriageFilters();
  const isMap = params?.view === 'map';
  const selectedId = isDesktop ? params?.selectedId : undefined;

  const openReport = useCallback(
    (reportId: string) =>
      isDesktop
        ? setParams({ selectedId: reportId })
        : navigation.navigate('ReportDetail', { reportId }),
    [isDesktop, navigation, setParams],
  );
  const Results = isMap ? TriageMap : TriageList;

  return (
    <TabScreen width="full">
      <TriageHeader
        filterState={filterState}
        isMap={isMap}
        onToggleMap={() => setParams({ view: isMap ? undefined : 'map' })}
      />
      <View className={clsx('flex-1 flex-row', isDesktop && 'border-t border-border')}>
        <View className={isDesktop && !isMap ? 'w-[440px] pt-3' : 'flex-1'}>
          <Results filterState={filterState} selectedId={selectedId} onOpenReport={openReport} />
        </View>
        {isDesktop && (selectedId || !isMap) ? (
          <View className={clsx('border-l border-border', isMap ? 'w-[440px]' : 'flex-1')}>
            {selectedId ? (
              <DetailPane
                key={selectedId}
                reportId={selectedId}
                onOpenReport={openReport}
                onClose={() => setParams({ selectedId: undefined })}
              />
            ) : (
              <EmptyState
                illustration="hardHat"
                title={t('triage.selectTitle')}
                message={t('triage.selectMessage')}
              />
            )}
          </View>
        ) : null}
      </View>
    </TabScreen>
  );
}
