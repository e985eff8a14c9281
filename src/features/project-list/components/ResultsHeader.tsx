import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import type { ProjectSort } from '../utils/sortProjects';

interface ResultsHeaderProps {
  projectCount: number;
  sort?: ProjectSort;
  onChangeSort: (sort: ProjectSort) => void;
}

export function ResultsHeader({
  projectCount,
  sort = 'deviation',
  onChangeSort,
}: ResultsHeaderProps) {
  const { t } = useTranslation('projectList');
  if (projectCount === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1.5 pr-0.5">
      <Text role="status" aria-live="polite" variant="caption" color="muted">
        {t('projectCount', { count: projectCount })}
      </Text>
      <Button
        variant="text"
        icon="swap-vertical"
        label={t(`sort.${sort}`)}
        onPress={() => onChangeSort(sort === 'deviation' ? 'end_date' : 'deviation')}
      />
    </View>
  );
}
