import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useLocalFileUri, type LocalFile } from '@/offline';

type ItemThumbnailProps = { photo: LocalFile | undefined; fallbackIcon: IconName };

export function ItemThumbnail({ photo, fallbackIcon }: ItemThumbnailProps) {
  const uri = useLocalFileUri(photo);
  return (
    <View
      aria-hidden
      className="h-16 w-16 items-center justify-center overflow-hidden rounded-[10px] bg-border"
    >
      <Icon name={fallbackIcon} size={24} color="muted" />
      {uri && <Image source={{ uri }} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
