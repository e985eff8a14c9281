import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile } from './types';

/** Opens the share sheet, which also offers saving to Files or Drive. */
export async function saveFile({ name, format, content }: DownloadedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'exports');
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { dialogTitle: name, mimeType: format.mimeType, UTI: format.uti });
}
