import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { Sheet } from '@/components/Sheet';

import type { ProjectSummary } from '../services/projectListService';
import { PROJECT_CATEGORIES, type ProjectFilters } from '../utils/parseFilters';

const ANY = 'any';

interface FilterSheetProps {
  isVisible: boolean;
  /** The districts and years on offer are those of these projects. */
  projects: ProjectSummary[];
  matchCount: number;
  filters: ProjectFilters;
  onChange: (changes: ProjectFilters) => void;
  onClose: () => void;
}

function listOptions(values: (string | number | null)[]) {
  const distinctValues = [...new Set(values)].filter(Boolean).map(String).sort();
  return distinctValues.map((value) => ({ value, label: value }));
}

function FilterForm({
  projects,
  matchCount,
  filters,
  onChange,
  onClose,
}: Omit<FilterSheetProps, 'isVisible'>) {
  const { t } = useTranslation(['projectList', 'common']);
  const districtOptions = useMemo(
    () => listOptions(projects.map(({ district }) => district)),
    [projects],
  );
  const yearOptions = useMemo(
    () => listOptions(projects.map(({ year }) => year)).reverse(),
    [projects],
  );

  return (
    <>
      <Field label={t('filters.category')}>
        <View className="flex-row flex-wrap gap-x-2">
          {PROJECT_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`common:category.${category}`)}
              isSelected={category === filters.category}
              onPress={() =>
                onChange({ category: category === filters.category ? undefined : category })
              }
            />
          ))}
        </View>
      </Field>
      <Field label={t('filters.district')}>
        <Select
          label={t('filters.district')}
          options={[{ value: ANY, label: t('filters.anyDistrict') }, ...districtOptions]}
          value={filters.district ?? ANY}
          onChange={(value) => onChange({ district: value === ANY ? undefined : value })}
        />
      </Field>
      <Field label={t('filters.year')}>
        <Select
          label={t('filters.year')}
          options={[{ value: ANY, label: t('filters.anyYear') }, ...yearOptions]}
          value={String(filters.year ?? ANY)}
          onChange={(value) => onChange({ year: value === ANY ? undefined : Number(value) })}
        />
      </Field>
      <View className="flex-row flex-wrap gap-3 pt-1">
        <Button
          variant="secondary"
          label={t('filters.reset')}
          onPress={() => onChange({ category: undefined, district: undefined, year: undefined })}
        />
        <Button
          label={t('filters.show', { count: matchCount })}
          onPress={onClose}
          className="max-w-full grow"
        />
      </View>
    </>
  );
}

export function FilterSheet({ isVisible, ...formProps }: FilterSheetProps) {
  const { t } = useTranslation('projectList');
  return (
    <Sheet isVisible={isVisible} title={t('filters.title')} onClose={formProps.onClose}>
      <FilterForm {...formProps} />
    </Sheet>
  );
}
