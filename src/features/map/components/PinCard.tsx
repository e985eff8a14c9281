import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RemoteImage } from '@/features/media/components/RemoteImage';
import {
  ProjectHeading,
  ProjectProgress,
  useProjectLabel,
} from '@/features/project-list/components/ProjectCardParts';
import type { ProjectSummary } from '@/features/project-list/services/projectListService';

export function PinCard({ project, onPress }: { project: ProjectSummary; onPress: () => void }) {
  const { t } = useTranslation('map');
  const label = useProjectLabel(project);
  return (
    <Touchable aria-label={label} onPress={onPress} className="gap-2.5 px-4 pb-4 pt-1">
      <View className="flex-row gap-3">
        <RemoteImage path={project.cover_path} className="h-[72px] w-[72px] rounded-control" />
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
