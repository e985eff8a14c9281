import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FactList } from '@/features/projects/components/FactList';
import { HeadlineAmount } from '@/features/projects/components/HeadlineAmount';
import { PercentBar } from '@/features/projects/components/PercentBar';
import { useSession } from '@/session/useSession';
import { formatDeviation, formatRupiah } from '@/utils/numbers';

export function TotalsCard({ totals, onPress }: { totals: Schema<'Totals'>; onPress: () => void }) {
  const { t } = useTranslation(['summary', 'common']);
  const { isStaff } = useSession();
  const { actual_pct: actualPct, planned_pct: plannedPct } = totals;
  const deviation =
    actualPct === null || plannedPct === null ? null : formatDeviation(actualPct - plannedPct);
  return (
    <Card className="gap-3">
      <Touchable onPress={onPress}>
        <View className="flex-row items-center gap-2">
          <Text variant="overline" className="flex-1">
            {`${t('projectCount', { count: totals.project_count })} · ${t('contractValue')}`}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        <HeadlineAmount amount={totals.contract_value} />
      </Touchable>
      <PercentBar label={t('physicalProgress')} pct={actualPct} plannedPct={plannedPct} />
      <PercentBar label={t('disbursed')} pct={totals.disbursed_pct} color="muted" />
      <FactList
        facts={[
          { label: t('common:progress.deviation'), value: deviation },
          { label: t('amountDisbursed'), value: formatRupiah(totals.disbursed) },
        ]}
      />
      <Text variant="small" color="muted">
        {isStaff ? `${t('weighting')} ${t('staffScope')}` : t('weighting')}
      </Text>
    </Card>
  );
}
