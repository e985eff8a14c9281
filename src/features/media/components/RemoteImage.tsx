import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getServerUrl } from '@/api/urls';
import { Icon } from '@/components/Icon';

import { getImageSource } from '../getImageSource';

type RemoteImageProps = {
  /** A server path such as `/files/...`. The placeholder shows without one, and on a failure. */
  path: string | null | undefined;
  /** Read by screen readers. Omit it for a decorative image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  className?: string;
};

export function RemoteImage({ path, label, style, className = '' }: RemoteImageProps) {
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={style}
      className={`items-center justify-center overflow-hidden bg-border ${className}`}
    >
      <Icon name="image" size={22} color="muted" />
      {path && path !== failedPath ? (
        <Image
          source={getImageSource(getServerUrl(path))}
          recyclingKey={path.split('?')[0]}
          accessibilityLabel=""
          contentFit="cover"
          transition={150}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
