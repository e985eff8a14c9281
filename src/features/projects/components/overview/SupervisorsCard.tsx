import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';

import type { ProjectDetail } from '../../types';
import { SectionCard } from '../SectionCard';

export function SupervisorsCard({ supervisors }: Pick<ProjectDetail, 'supervisors'>) {
  const { t } = useTranslation('projects');
  return (
    <SectionCard title={t('fields.supervisor_ids')}>
      {supervisors.length === 0 && (
        <Text variant="caption" color="muted">
          {t('overview.noSupervisors')}
        </Text>
      )}
      {supervisors.map(({ id, display_name: name }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Avatar name={name} size={32} />
          <Text className="flex-1">{name}</Text>
        </View>
      ))}
    </SectionCard>
  );
}
