import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { statusStyles } from '@/theme/statusStyles';
import { formatDate } from '@/utils/dates';
import { formatRupiah } from '@/utils/numbers';

import type { ProjectDetail } from '../types';
import { Columns } from './Columns';
import { FactList } from './FactList';
import { HeadlineAmount } from './HeadlineAmount';
import { PercentBar } from './PercentBar';
import { SectionCard } from './SectionCard';

export function FinanceTab({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('projects');
  const { budget_ceiling: budgetCeiling, contract_value: contractValue, disbursed } = project;
  const disbursements = project.changes.filter(
    (change): change is Schema<'MoneyChange'> => change.kind === 'disbursed',
  );

  const amountsCard = (
    <Card className="gap-4">
      <View accessible>
        <Text variant="overline">{t('fields.contract_value')}</Text>
        <HeadlineAmount amount={contractValue} />
      </View>
      <FactList
        facts={[
          { label: t('fields.budget_ceiling'), value: formatRupiah(budgetCeiling) },
          { label: t('fields.disbursed'), value: formatRupiah(disbursed) },
          { label: t('finance.remaining'), value: formatRupiah(contractValue - disbursed) },
        ]}
      />
    </Card>
  );
  const percentagesCard = (
    <Card className="gap-3">
      <View className="gap-0.5">
        <PercentBar label={t('finance.financialPct')} pct={project.financial_pct} />
        <Text variant="small" color="muted">
          {t('finance.formula')}
        </Text>
      </View>
      <PercentBar
        label={t('overview.physicalProgress')}
        pct={project.actual_pct}
        color={statusStyles[project.status].color}
      />
    </Card>
  );
  const disbursementsCard = (
    <SectionCard title={t('finance.disbursements')}>
      {disbursements.length === 0 && (
        <Text variant="caption" color="muted">
          {t(project.ever_published ? 'finance.noDisbursements' : 'history.notStarted')}
        </Text>
      )}
      {disbursements.map((change) => (
        <DisbursementRow key={change.id} change={change} />
      ))}
    </SectionCard>
  );

  return (
    <Columns
      left={
        <>
          {amountsCard}
          {percentagesCard}
        </>
      }
      right={disbursementsCard}
    />
  );
}

function DisbursementRow({ change }: { change: Schema<'MoneyChange'> }) {
  const { t } = useTranslation('projects');
  const amount = change.new_value - change.old_value;
  return (
    <View accessible className="border-t border-border pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{`${amount < 0 ? '−' : '+'}${formatRupiah(Math.abs(amount))}`}</Text>
        <Text variant="caption" color="muted">
          {formatDate(change.date)}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('finance.total', { amount: formatRupiah(change.new_value) })}
      </Text>
      {change.reason ? <Text variant="caption">{change.reason}</Text> : null}
    </View>
  );
}
