import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';

import type { TriageFilterState } from '../../hooks/useTriageFilters';
import { categoryIcons, REPORT_CATEGORIES, TRIAGE_SORTS } from '../../reportStyles';

const ALL_DISTRICTS = '*';

type TriageFilterSheetProps = {
  isVisible: boolean;
  filterState: TriageFilterState;
  onClose: () => void;
};

export function TriageFilterSheet({ isVisible, filterState, onClose }: TriageFilterSheetProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { filters, setFilters } = filterState;
  const districts = useRegionQuery().data?.districts ?? [];

  return (
    <Sheet isVisible={isVisible} title={t('triage.filterTitle')} onClose={onClose}>
      <Field label={t('triage.sort')}>
        <SegmentedControl
          label={t('triage.sort')}
          options={TRIAGE_SORTS.map((value) => ({ value, label: t(`triage.sorts.${value}`) }))}
          value={filters.sort ?? 'newest'}
          onChange={(sort) => setFilters({ sort: sort === 'newest' ? undefined : sort })}
        />
      </Field>
      <Field label={t('triage.category')}>
        <View className="flex-row flex-wrap gap-x-2">
          {REPORT_CATEGORIES.map((category) => (
            <Chip
              key={category}
              icon={categoryIcons[category].inactive}
              label={t(`common:category.${category}`)}
              isSelected={category === filters.category}
              onPress={() =>
                setFilters({ category: category === filters.category ? undefined : category })
              }
            />
          ))}
        </View>
      </Field>
      <Field label={t('triage.district')}>
        <Select
          label={t('triage.district')}
          options={[
            { value: ALL_DISTRICTS, label: t('triage.allDistricts') },
            ...districts.map((district) => ({ value: district, label: district })),
          ]}
          value={filters.district ?? ALL_DISTRICTS}
          onChange={(value) =>
            setFilters({ district: value === ALL_DISTRICTS ? undefined : value })
          }
        />
      </Field>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t('triage.reset')}
          onPress={() => setFilters({ category: undefined, district: undefined, sort: undefined })}
          className="grow"
        />
        <Button label={t('triage.showResults')} onPress={onClose} className="grow" />
      </View>
    </Sheet>
  );
}
