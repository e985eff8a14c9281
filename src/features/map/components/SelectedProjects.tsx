import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';

import { PinCard } from './PinCard';

/** An import can put hundreds of projects on one village's point. */
const PAGE_SIZE = 10;

export function SelectedProjects({ projects }: { projects: ProjectSummary[] }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View>
      {projects.length > 1 && (
        <Text role="heading" variant="heading" className="px-4 pb-3">
          {t('projectsHere', { projectCount: projects.length })}
        </Text>
      )}
      {projects.slice(0, visibleCount).map((project) => (
        <View key={project.id} className={projects.length > 1 ? 'border-t border-border pt-3' : ''}>
          <PinCard
            project={project}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        </View>
      ))}
      {projects.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          className="mb-2"
        />
      )}
    </View>
  );
}
