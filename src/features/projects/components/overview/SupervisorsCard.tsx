import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { AssignSheet } from '@/features/imports/components/AssignSheet';
import { useSession } from '@/session/useSession';

import type { ProjectDetail } from '../../types';
import { SectionCard } from '../SectionCard';

export function SupervisorsCard({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation(['projects', 'imports']);
  const { isAdmin } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { supervisors } = project;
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
      {isAdmin && (
        <>
          {supervisors.length === 0 && (
            <Button
              variant="text"
              icon="person-add-outline"
              label={t('imports:assign.label')}
              onPress={() => setIsSheetVisible(true)}
              className="-my-2 -ml-1 self-start"
            />
          )}
          <AssignSheet
            isVisible={isSheetVisible}
            projectIds={[project.id]}
            onClose={() => setIsSheetVisible(false)}
            onAssigned={(names) => showToast(t('imports:assign.done', { names: names.join(', ') }))}
          />
        </>
      )}
    </SectionCard>
  );
}
