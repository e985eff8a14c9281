import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { countDaysBetween, formatDate } from '@/utils/dates';

import type { ProjectDetail } from '../../types';
import { FactList } from '../FactList';
import { MAX_HEADING_NAME_LENGTH } from '../ProjectHeading';
import { SectionCard } from '../SectionCard';

export function DetailsCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation(['projects', 'common']);
  // A contract's calendar days include both its first and its last.
  const dayCount = countDaysBetween(project.start_date, project.end_date) + 1;
  const isNameLong = project.name.length > MAX_HEADING_NAME_LENGTH;

  return (
    <SectionCard title={t('overview.details')}>
      {project.description ? <Text className="mb-1">{project.description}</Text> : null}
      <FactList
        facts={[
          { label: t('fields.name'), value: isNameLong ? project.name : null },
          { label: t('fields.category'), value: t(`common:category.${project.category}`) },
          { label: t('fields.contractor'), value: project.contractor || '—' },
          { label: t('fields.start_date'), value: formatDate(project.start_date) },
          { label: t('fields.end_date'), value: formatDate(project.end_date) },
          { label: t('overview.duration'), value: t('overview.days', { count: dayCount }) },
          { label: t('fields.contract_number'), value: project.contract_number },
          { label: t('fields.funding_source'), value: project.funding_source },
          { label: t('fields.budget_year'), value: project.budget_year?.toString() },
        ]}
      />
    </SectionCard>
  );
}
