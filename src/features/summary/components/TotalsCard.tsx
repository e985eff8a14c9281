import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PercentBar } from '@/features/projects/components/PercentBar';
import { useSession } from '@/session/useSession';
import { formatRupiah } from '@/utils/numbers';

export function TotalsCard({ totals, onPress }: { totals: Schema<'Totals'>; onPress: () => void }) {
  const { t } = useTranslation('summary');
  const { isStaff } = useSession();
  return (
    <Card className="gap-3">
      <Touchable onPress={onPress}>
        <View className="flex-row items-center gap-2">
          <Text variant="overline" className="flex-1">
            {`${t('projectCount', { count: totals.project_count })} · ${t('contractValue')}`}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        <Text variant="title">{formatRupiah(totals.contract_value)}</Text>
      </Touchable>
      <PercentBar
        label={t('physicalProgress')}
        pct={totals.actual_pct}
        plannedPct={totals.planned_pct}
      />
      <PercentBar label={t('disbursed')} pct={totals.disbursed_pct} color="muted" />
      <Text variant="small" color="muted">
        {isStaff ? `${t('weighting')} ${t('staffScope')}` : t('weighting')}
      </Text>
    </Card>
  );
}
