import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerUrl } from '@/api/urls';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';

import { useDeleteMedia } from '../hooks/useDeleteMedia';
import { useDescribeMedia } from '../hooks/useDescribeMedia';
import type { Media } from '../types';
import { Gallery } from './gallery/Gallery';
import { MediaDetails } from './MediaDetails';

type ProjectGalleryProps = {
  projectName: string;
  items: Media[];
  current: Media;
  onSelect: (media: Media) => void;
};

export function ProjectGallery({ projectName, items, current, onSelect }: ProjectGalleryProps) {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const describeMedia = useDescribeMedia();
  const [mediaToDelete, setMediaToDelete] = useState<Media>();
  const index = items.indexOf(current);
  const close = () => navigation.goBack();

  const deletion = useDeleteMedia(({ kind }) => {
    setMediaToDelete(undefined);
    showToast(t(`viewer.deleted.${kind}`));
    const adjacentItem = items[index + 1] ?? items[index - 1];
    if (adjacentItem) onSelect(adjacentItem);
    else close();
  });

  function confirmDeletion() {
    deletion.reset();
    setMediaToDelete(current);
  }

  function selectIndex(selectedIndex: number) {
    const selected = items[selectedIndex];
    // Arrow keys still reach the gallery while the dialog is open.
    if (selected && !mediaToDelete) onSelect(selected);
  }

  const pages = items.map((media) => ({
    key: media.id,
    kind: media.kind,
    uri: getServerUrl(media.file_path),
    thumbnailUri: getServerUrl(media.thumb_path),
    label: describeMedia(media),
  }));
  const deleteButton = current.can_delete && (
    <IconButton icon="trash-outline" label={t('common:actions.delete')} onPress={confirmDeletion} />
  );

  return (
    <View role="main" className="flex-1">
      <Gallery
        pages={pages}
        index={index}
        onIndexChange={selectIndex}
        onClose={close}
        action={deleteButton}
      >
        <MediaDetails media={current} projectName={projectName} />
      </Gallery>
      <ConfirmDialog
        isVisible={mediaToDelete !== undefined}
        isDestructive
        title={t(`viewer.deleteTitle.${current.kind}`)}
        message={t('viewer.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => mediaToDelete && deletion.mutate(mediaToDelete)}
        onCancel={() => setMediaToDelete(undefined)}
      />
    </View>
  );
}
