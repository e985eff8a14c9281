import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { OutboxItemCard } from '@/features/outbox/components/OutboxItemCard';
import { useCanRecordProgress } from '@/features/projects/hooks/useCanRecordProgress';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import type { ProjectDetail } from '@/features/projects/types';
import { usePendingMedia } from '@/offline';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { buildGridRows, filterBySource } from '../buildGridRows';
import { MEDIA_SOURCES, type Media, type MediaSource } from '../types';
import { MediaGridRow } from './MediaGridRow';

export function MediaTab({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(useProjectQuery(project.id));
  const canAdd = useCanRecordProgress(project);
  const columnCount = useIsDesktop() ? 4 : 3;
  const [source, setSource] = useState<MediaSource>();
  const { id: projectId, media } = project;
  const uploads = usePendingMedia(projectId).filter(
    (upload) => !media.some(({ id }) => id === upload.id),
  );
  const rows = useMemo(
    () => buildGridRows(filterBySource(media, source), columnCount),
    [media, source, columnCount],
  );

  const openAddMedia = () => navigation.navigate('AddMedia', { projectId });
  const openViewer = ({ id }: Media) =>
    navigation.navigate('MediaViewer', { projectId, mediaId: id, ...(source && { source }) });

  if (media.length === 0 && uploads.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <EmptyState
          illustration="camera"
          title={t('tab.emptyTitle')}
          message={t(canAdd ? 'tab.emptyStaffMessage' : 'tab.emptyMessage')}
          action={canAdd ? { label: t('tab.add'), icon: 'add', onPress: openAddMedia } : undefined}
        />
      </ScrollView>
    );
  }

  const uploadList = uploads.length > 0 && (
    <View className="gap-2.5 px-4 pb-1 pt-3.5">
      <Text role="heading" variant="overline">
        {t('tab.uploads')}
      </Text>
      {uploads.map((upload) => (
        <OutboxItemCard key={upload.id} item={upload} isInsideProject />
      ))}
    </View>
  );
  const noMatchState = source && (
    <EmptyState
      illustration="camera"
      title={t(`tab.noMatchTitle.${source}`)}
      action={{
        label: t('tab.showAll'),
        variant: 'secondary',
        onPress: () => setSource(undefined),
      }}
    />
  );

  return (
    <View className="flex-1 pt-2">
      <ChipRow>
        {[undefined, ...MEDIA_SOURCES].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={`${t(`source.${option ?? 'all'}`)} ${filterBySource(media, option).length}`}
            isSelected={option === source}
            onPress={() => setSource(option)}
          />
        ))}
      </ChipRow>
      <FlashList
        // A new filter starts at the top.
        key={source}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <MediaGridRow row={item} columnCount={columnCount} onOpen={openViewer} />
        )}
        ListHeaderComponent={uploadList || null}
        ListEmptyComponent={noMatchState}
        // New items arrive at the top, where they should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: canAdd ? FLOATING_BUTTON_CLEARANCE : 16 }}
      />
      {canAdd && <FloatingButton isExtended label={t('tab.add')} onPress={openAddMedia} />}
    </View>
  );
}
