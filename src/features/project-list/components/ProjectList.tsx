import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { useToday } from '@/features/region/hooks/useToday';

import type { ProjectSummary } from '../services/projectListService';
import { ProjectCard } from './ProjectCard';

const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: FLOATING_BUTTON_CLEARANCE };
// Each sort or keystroke renders the off-screen cards too. The web's default draws six of them.
const DRAW_DISTANCE = Platform.OS === 'web' ? 100 : undefined;
// After a sort, FlashList would otherwise scroll to wherever the first visible card went.
const VISIBLE_POSITION = { disabled: true };

type ProjectListProps = Pick<
  FlashListProps<ProjectSummary>,
  'numColumns' | 'refreshControl' | 'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  projects: ProjectSummary[];
  selectedProjectId?: string;
  /** The list returns to its top when this changes, but not when a refetch changes `projects`. */
  scrollResetKey: string;
  onPressProject: (project: ProjectSummary) => void;
};

export function ProjectList({
  projects,
  selectedProjectId,
  scrollResetKey,
  onPressProject,
  ...listProps
}: ProjectListProps) {
  const today = useToday();
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={projects}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="grow px-1.5 pb-3">
          <ProjectCard
            project={item}
            today={today}
            isSelected={item.id === selectedProjectId}
            onPress={onPressProject}
          />
        </View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
