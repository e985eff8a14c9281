import type { ImageSource } from 'expo-image';

/** A private file's signature changes every 30 minutes, so the cache key leaves it out. */
export function getImageSource(uri: string): ImageSource {
  return { uri, cacheKey: uri.split('?')[0] };
}
