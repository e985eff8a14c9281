import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerUrl } from '@/api/urls';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  ProjectHeading,
  ProjectProgress,
  useProjectLabel,
} from '@/features/project-list/components/ProjectCardParts';
import type {
  ProjectCategory,
  ProjectSummary,
} from '@/features/project-list/services/projectListService';

const categoryIcons: Record<ProjectCategory, IconName> = {
  road: 'car-outline',
  bridge: 'git-commit-outline',
  building: 'business-outline',
  drainage: 'water-outline',
  irrigation: 'leaf-outline',
  other: 'construct-outline',
};

export function PinCard({ project, onPress }: { project: ProjectSummary; onPress: () => void }) {
  const { t } = useTranslation('map');
  const label = useProjectLabel(project);
  return (
    <Touchable aria-label={label} onPress={onPress} className="gap-2.5 px-4 pb-4 pt-1">
      <View className="flex-row gap-3">
        <View className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-control bg-border">
          <Icon name={categoryIcons[project.category]} size={26} color="muted" />
          {project.cover_path && (
            <Image
              testID="project-cover"
              source={getServerUrl(project.cover_path)}
              alt=""
              accessibilityLabel=""
              transition={150}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="flex-1">
          <ProjectHeading project={project} />
        </View>
      </View>
      <ProjectProgress project={project}>
        <Text variant="caption" weight="bold" color="accent-text">
          {t('details')}
        </Text>
        <Icon name="chevron-forward" size={15} color="accent-text" />
      </ProjectProgress>
    </Touchable>
  );
}
