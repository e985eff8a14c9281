import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

import type { ProjectScope } from '../hooks/useProjectScope';
import type { ProjectFilters } from '../utils/parseFilters';

const scopeIcons = { assigned: 'person', following: 'bookmark', unpublished: 'eye-off' } as const;

interface ResultsHeaderProps {
  projectCount: number;
  filters: ProjectFilters;
  scope?: ProjectScope;
  onChange: (changes: ProjectFilters) => void;
}

/** The role's own filter, a chip that removes each other filter, and the sort order. */
export function ResultsHeader({ projectCount, filters, scope, onChange }: ResultsHeaderProps) {
  const { t } = useTranslation(['projectList', 'common']);
  const { category, district, year, sort = 'deviation' } = filters;
  const activeFilters = Object.entries({
    category: category && t(`common:category.${category}`),
    district,
    year,
  }).filter(([, label]) => label);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-1.5 pb-1">
      {scope && (
        <Chip
          label={t(`scope.${scope.name}`)}
          icon={scopeIcons[scope.name]}
          isSelected={filters.scope === scope.name}
          onPress={() => onChange({ scope: filters.scope === scope.name ? undefined : scope.name })}
        />
      )}
      {activeFilters.map(([name, label]) => (
        <Chip
          key={name}
          label={String(label)}
          icon="close"
          isSelected
          onPress={() => onChange({ [name]: undefined })}
        />
      ))}
      {!scope && activeFilters.length === 0 && (
        <Text aria-live="polite" variant="caption" color="muted">
          {t('projectCount', { count: projectCount })}
        </Text>
      )}
      <Button
        variant="text"
        icon="swap-vertical"
        label={t(`sort.${sort}`)}
        onPress={() => onChange({ sort: sort === 'deviation' ? 'end_date' : 'deviation' })}
        className="-mr-1 ml-auto"
      />
    </View>
  );
}
