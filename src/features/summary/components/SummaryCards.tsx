import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import type { ProjectListParams } from '@/features/project-list/screens';
import { Columns } from '@/features/projects/components/Columns';
import { useOpenTab } from '@/navigation/hooks';
import { useSession } from '@/session/useSession';

import { AttentionCard } from './AttentionCard';
import { BreakdownCard } from './BreakdownCard';
import { StatusCountsCard } from './StatusCountsCard';
import { TotalsCard } from './TotalsCard';

export function SummaryCards({ summary }: { summary: Schema<'YearSummary'> }) {
  const { t } = useTranslation(['summary', 'common']);
  const { isStaff } = useSession();
  const openTab = useOpenTab();
  const { year, totals } = summary;
  const openList = (filters?: ProjectListParams['Projects']) =>
    openTab('Projects', { year, ...filters });

  if (totals.project_count === 0) {
    return (
      <EmptyState
        illustration="road"
        title={t('emptyTitle', { year })}
        message={t('emptyMessage')}
        action={{ label: t('allProjects'), onPress: () => openTab('Projects', {}) }}
      />
    );
  }

  const categoryCard = (
    <BreakdownCard
      title={t('byCategory')}
      rows={summary.categories.map((group) => ({
        label: t(`common:category.${group.category}`),
        totals: group.totals,
        onPress: () => openList({ category: group.category }),
      }))}
    />
  );
  const districtCard = (
    <BreakdownCard
      title={t('byDistrict')}
      rows={summary.districts.map(({ district, totals: districtTotals }) => ({
        label: district ?? t('noDistrict'),
        totals: districtTotals,
        // The list has no filter for projects without a district.
        onPress: district === null ? undefined : () => openList({ district }),
      }))}
    />
  );

  // With no attention list, the category card goes left to keep the columns balanced.
  return (
    <Columns
      left={
        <>
          <TotalsCard totals={totals} onPress={() => openList()} />
          <StatusCountsCard
            counts={totals.status_counts}
            onPressStatus={(status) => openList({ status })}
          />
          {isStaff ? <AttentionCard /> : categoryCard}
        </>
      }
      right={
        <>
          {isStaff && categoryCard}
          {districtCard}
        </>
      }
    />
  );
}
