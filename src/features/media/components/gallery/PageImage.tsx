import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { getImageSource } from '../../getImageSource';

export function PageImage({ uri, ...props }: ImageProps & { uri: string }) {
  return (
    <Image
      source={getImageSource(uri)}
      accessibilityLabel=""
      contentFit="contain"
      // A bitmap that is decoded at the view's size blurs when zoomed.
      allowDownscaling={false}
      style={styles.image}
      {...props}
    />
  );
}

// Without `pointerEvents`, a mouse drags the browser's image instead of the page.
const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
