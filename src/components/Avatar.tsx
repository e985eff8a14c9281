import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

type AvatarProps = { name?: string | null; imageUrl?: string | null; size?: number };

/** The initials stay visible while the image loads, and when it fails. */
export function Avatar({ name, imageUrl, size = 36 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-border"
      style={{ width: size, height: size }}
    >
      {name ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.46} />
      )}
      {imageUrl ? <Image source={imageUrl} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
