import { File, Paths } from 'expo-file-system';

/** Deletes the picker's copy in the cache directory. Any other `uri` may be the user's original. */
export function removePickedFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
