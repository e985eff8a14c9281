import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import type { ProjectDetail } from '@/features/projects/types';
import { useSession } from '@/session/useSession';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { CameraCard } from './CameraCard';

/** Plays one camera at a time, and only on request, since most viewers pay for their data. */
export function CamerasTab({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const isDesktop = useIsDesktop();
  const refreshControl = useRefreshControl(useProjectQuery(project.id));
  const [playingId, setPlayingId] = useState<string>();

  const stopPlayback = useCallback(() => setPlayingId(undefined), []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function openEditor(cameraId?: string) {
    navigation.navigate('CameraEditor', { projectId: project.id, cameraId });
  }

  if (project.cameras.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <EmptyState
          illustration="camera"
          title={t('emptyTitle')}
          message={t(isAdmin ? 'emptyAdminMessage' : 'emptyMessage')}
          action={
            isAdmin ? { label: t('add'), icon: 'add', onPress: () => openEditor() } : undefined
          }
        />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <ScrollView refreshControl={refreshControl}>
        <View
          className="flex-row flex-wrap p-2.5"
          style={isAdmin && { paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        >
          {project.cameras.map((camera) => (
            <View key={camera.id} className={clsx('p-1.5', isDesktop ? 'w-1/2' : 'w-full')}>
              <CameraCard
                camera={camera}
                isPlaying={camera.id === playingId}
                onPlay={() => setPlayingId(camera.id)}
                onStop={stopPlayback}
                onEdit={isAdmin ? () => openEditor(camera.id) : undefined}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      {isAdmin && <FloatingButton isExtended label={t('add')} onPress={() => openEditor()} />}
    </View>
  );
}
