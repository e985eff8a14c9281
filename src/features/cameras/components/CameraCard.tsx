import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PlaybackMessage } from '@/features/media/components/PlaybackMessage';
import { useIsOnline } from '@/offline';

import { useStreamCheckQuery } from '../hooks/useStreamCheckQuery';
import type { Camera } from '../types';
import { LivePlayer } from './LivePlayer';
import { PlayPrompt } from './PlayPrompt';
import { StreamFrame } from './StreamFrame';

type CameraCardProps = {
  camera: Camera;
  isPlaying: boolean;
  onPlay: () => void;
  onStop: () => void;
  onEdit?: () => void;
};

function CameraPicture({ camera, isPlaying, onPlay, onStop }: CameraCardProps) {
  const { t } = useTranslation('cameras');
  const isOnline = useIsOnline();
  const streamUrl = camera.active ? camera.stream_url : null;
  const streamCheck = useStreamCheckQuery(streamUrl);

  function retry() {
    void streamCheck.refetch();
    onPlay();
  }

  if (!streamUrl) return <PlaybackMessage icon="videocam-off-outline" message={t('unavailable')} />;
  if (!isOnline) return <PlaybackMessage icon="cloud-offline-outline" message={t('offline')} />;
  if (isPlaying) return <LivePlayer streamUrl={streamUrl} label={camera.name} onStop={onStop} />;
  if (streamCheck.data === false)
    return (
      <PlaybackMessage icon="videocam-off-outline" message={t('unavailable')} onRetry={retry} />
    );
  return (
    <PlayPrompt
      caption={t('watch')}
      label={t('watchCamera', { name: camera.name })}
      onPress={onPlay}
    />
  );
}

export function CameraCard(props: CameraCardProps) {
  const { camera, onEdit } = props;
  const { t } = useTranslation('cameras');
  return (
    <Card isPadded={false} role="group" aria-label={camera.name}>
      <StreamFrame>
        <CameraPicture {...props} />
      </StreamFrame>
      <View className="min-h-14 flex-row items-center gap-2.5 py-1.5 pl-4 pr-1.5">
        <Icon name="videocam-outline" color="muted" />
        <View className="flex-1 pr-2.5">
          <Text role="heading" variant="cardTitle">
            {camera.name}
          </Text>
          {!camera.active && (
            <Text variant="caption" color="muted">
              {t('inactive')}
            </Text>
          )}
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            color="accent-text"
            label={t('editCamera', { name: camera.name })}
            onPress={onEdit}
          />
        )}
      </View>
    </Card>
  );
}
