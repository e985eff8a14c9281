import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { MediaAttachment, ReportValues, UpdateValues } from '../outbox/items';
import { fileStore } from '../storage/fileStore';
import type { LocalFile } from '../storage/types';

export const BRIDGE = { id: 'bridge', name: 'Jembatan Kali Garang' };
export const ROAD = { id: 'road', name: 'Jalan Sigar Bencah' };

export const REPORT_VALUES: ReportValues = {
  category: 'road',
  description: 'Lubang dalam di depan pasar',
  lat: -7.0,
  lng: 110.42,
};

export function buildUpdateValues(actualPct: number): UpdateValues {
  return { actual_pct: actualPct, note: 'Pengecoran abutmen', date: '2027-07-01' };
}

/** Writes a file to the cache directory, as the image picker does. */
export function createPickedFile(content: string | Uint8Array = 'picked bytes'): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(content);
  return file;
}

export function importPhoto(): Promise<LocalFile> {
  return fileStore.importFile(createPickedFile().uri, 'image/jpeg');
}

export async function importAttachment(
  kind: MediaAttachment['kind'] = 'photo',
): Promise<MediaAttachment> {
  const file = await importPhoto();
  return { file, kind, source: 'ground', caption: '', takenAt: '2027-07-01T02:00:00.000Z' };
}

export async function listFileIds(): Promise<string[]> {
  return (await fileStore.list()).map(({ id }) => id);
}

export async function removeAllFiles(): Promise<void> {
  for (const id of await listFileIds()) await fileStore.remove(id);
}
