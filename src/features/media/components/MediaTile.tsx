import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';

import { formatDuration } from '../formatDuration';
import { useDescribeMedia } from '../hooks/useDescribeMedia';
import type { Media } from '../types';
import { MediaBadge } from './MediaBadge';
import { RemoteImage } from './RemoteImage';

export function MediaTile({ media, onPress }: { media: Media; onPress: () => void }) {
  const { t } = useTranslation('media');
  const describeMedia = useDescribeMedia();
  return (
    <Touchable aria-label={describeMedia(media)} onPress={onPress} className="rounded-control">
      <RemoteImage path={media.thumb_path} className="aspect-square w-full rounded-control" />
      {media.source === 'drone' && (
        <View className="absolute left-1.5 top-1.5">
          <MediaBadge label={t('source.drone')} />
        </View>
      )}
      {media.duration_seconds !== null && (
        <View className="absolute bottom-1.5 right-1.5">
          <MediaBadge icon="play" label={formatDuration(media.duration_seconds)} />
        </View>
      )}
    </Touchable>
  );
}
