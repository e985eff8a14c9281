import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';

import type { ProjectScope } from '../hooks/useProjectScope';
import type { ProjectFilters } from '../utils/parseFilters';

const scopeIcons = { assigned: 'person', following: 'bookmark', drafts: 'eye-off' } as const;

interface FilterChipsProps {
  filters: ProjectFilters;
  scope?: ProjectScope;
  onChange: (changes: ProjectFilters) => void;
}

/** The role's own filter, and a chip that removes each filter set in the sheet or by a link. */
export function FilterChips({ filters, scope, onChange }: FilterChipsProps) {
  const { t } = useTranslation(['projectList', 'common']);
  const { category, district, year } = filters;
  const activeFilters = Object.entries({
    category: category && t(`common:category.${category}`),
    district,
    year,
  }).filter(([, label]) => label);
  if (!scope && activeFilters.length === 0) return null;

  return (
    <ChipRow>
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
    </ChipRow>
  );
}
