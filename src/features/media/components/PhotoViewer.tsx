import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Gallery } from './gallery/Gallery';

type PhotoViewerProps = { uris: string[]; initialIndex?: number; onClose: () => void };

/** Shows photos full screen for as long as it is mounted. */
export function PhotoViewer({ uris, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('media');
  const [index, setIndex] = useState(initialIndex);
  const pages = uris.map((uri, pageIndex) => ({
    key: String(pageIndex),
    kind: 'photo' as const,
    uri,
    label: t('viewer.photo', { position: pageIndex + 1 }),
  }));

  return (
    <Modal
      aria-label={t('viewer.title')}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Gallery pages={pages} index={index} onIndexChange={setIndex} onClose={onClose} />
    </Modal>
  );
}
