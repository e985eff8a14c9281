import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/offline';

import type { PlaybackStatus } from '../../types';
import { PlaybackMessage, PlaybackSpinner } from '../PlaybackMessage';
import { VideoSurface } from '../VideoSurface';
import { PageImage } from './PageImage';
import type { GalleryPage, PageProps } from './types';

function VideoPlayback({ page }: { page: GalleryPage }) {
  const { t } = useTranslation('media');
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  if (status === 'failed') {
    return (
      <PlaybackMessage
        icon="videocam-off-outline"
        message={t('viewer.videoFailed')}
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <>
      <VideoSurface uri={page.uri} label={page.label} onStatusChange={setStatus} />
      {status === 'loading' && <PlaybackSpinner />}
    </>
  );
}

/** Only the current page has a player, so a swipe stops the video. */
export function VideoPage({ page, isCurrent }: PageProps) {
  const { t } = useTranslation('media');
  const isOnline = useIsOnline();
  return (
    <>
      {page.thumbnailUri ? <PageImage uri={page.thumbnailUri} /> : null}
      {isCurrent && isOnline && <VideoPlayback page={page} />}
      {isCurrent && !isOnline && (
        <PlaybackMessage icon="cloud-offline-outline" message={t('viewer.videoOffline')} />
      )}
    </>
  );
}
