import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SectionCard } from '@/features/projects/components/SectionCard';
import type { ColorName } from '@/theme/tokens';
import { useIsDesktop } from '@/theme/useIsDesktop';
import { formatDeviation, formatNumber } from '@/utils/numbers';

import { useAttentionQuery } from '../hooks/useSummaryQueries';
import { ExpandableList } from './ExpandableList';

type AttentionItem = Schema<'AttentionItem'>;
type Indicator = AttentionItem['indicator'];

const INITIAL_ROW_COUNTS = { phone: 2, desktop: 5 };

/** In display order. */
const indicatorColors: Record<Indicator, ColorName> = {
  furthest_behind: 'danger',
  critical_contract: 'danger',
  turns_late: 'caution',
  paid_ahead: 'warning',
  no_update: 'muted',
};

function formatItemValue({ indicator, value }: AttentionItem, t: TFunction<'summary'>): string {
  if (indicator === 'turns_late') return t('attention.inDays', { count: value });
  if (indicator === 'no_update') return t('attention.days', { count: value });
  return formatDeviation(value);
}

export function AttentionCard() {
  const { t } = useTranslation('summary');
  const query = useAttentionQuery();
  return (
    <SectionCard title={t('attention.title')}>
      <Text variant="caption" color="muted" className="-mt-2.5">
        {t('attention.scope')}
      </Text>
      <QueryState query={query} skeleton={<Skeleton className="h-32 w-full" />}>
        {(items) =>
          items.length === 0 ? (
            <Text color="muted">{t('attention.empty')}</Text>
          ) : (
            (Object.keys(indicatorColors) as Indicator[]).map((indicator) => (
              <IndicatorGroup
                key={indicator}
                indicator={indicator}
                items={items.filter((item) => item.indicator === indicator)}
              />
            ))
          )
        }
      </QueryState>
    </SectionCard>
  );
}

function IndicatorGroup({ indicator, items }: { indicator: Indicator; items: AttentionItem[] }) {
  const { t } = useTranslation('summary');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  if (items.length === 0) return null;

  function openProject(projectId: string) {
    const tab = indicator === 'paid_ahead' ? 'finance' : 'progress';
    navigation.navigate('ProjectDetail', { projectId, tab });
  }

  return (
    <View className="border-t border-border pt-3">
      <Text role="heading" variant="overline">
        {`${t(`attention.indicators.${indicator}`)} · ${formatNumber(items.length)}`}
      </Text>
      <ExpandableList
        items={items}
        initialCount={INITIAL_ROW_COUNTS[isDesktop ? 'desktop' : 'phone']}
        renderItem={(item) => (
          <Touchable
            key={item.project_id}
            onPress={() => openProject(item.project_id)}
            className="min-h-11 flex-row items-center gap-4 py-1.5"
          >
            <Text variant="label" numberOfLines={2} className="flex-1">
              {item.name}
            </Text>
            <Text
              weight="bold"
              color={indicatorColors[indicator]}
              className="max-w-[45%] text-right"
            >
              {formatItemValue(item, t)}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}
