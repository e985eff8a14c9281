import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PlaybackMessage, PlaybackSpinner } from '@/features/media/components/PlaybackMessage';
import { VideoSurface } from '@/features/media/components/VideoSurface';
import type { PlaybackStatus, VideoSurfaceHandle } from '@/features/media/types';

import { STREAM_TIMEOUT_MS } from '../services/cameraService';

type LivePlayerProps = { streamUrl: string; label: string; onStop: () => void };

/** Plays a stream inside a StreamFrame for as long as it is mounted. */
export function LivePlayer({ streamUrl, label, onStop }: LivePlayerProps) {
  const { t } = useTranslation('cameras');
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const [status, setStatus] = useState<PlaybackStatus>('loading');

  // A stalled stream raises no error: it stays in `loading`.
  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), STREAM_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') {
    return (
      <PlaybackMessage
        icon="videocam-off-outline"
        message={t('unavailable')}
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <>
      <VideoSurface
        ref={surfaceRef}
        isLive
        uri={streamUrl}
        label={label}
        onStatusChange={setStatus}
      />
      {status === 'loading' ? (
        <PlaybackSpinner />
      ) : (
        <View className="absolute left-2.5 top-2.5 flex-row items-center gap-1.5 rounded-full bg-badge px-2.5 py-1">
          <View className="h-1.5 w-1.5 rounded-full bg-white" />
          <Text role="status" variant="small" weight="bold">
            {t('live')}
          </Text>
        </View>
      )}
      <View className="absolute bottom-2 right-2 flex-row rounded-full bg-black/70">
        <IconButton icon="stop" label={t('stop')} onPress={onStop} />
        {status === 'ready' && (
          <IconButton
            icon="expand"
            label={t('fullScreen')}
            onPress={() => surfaceRef.current?.enterFullscreen()}
          />
        )}
      </View>
    </>
  );
}
