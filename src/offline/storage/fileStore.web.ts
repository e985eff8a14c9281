import { randomUUID } from 'expo-crypto';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { MissingFileError, type FileStore } from './types';

interface StoredFile {
  blob: Blob;
  importedAt: number;
}

const store = createStore('tilik-files', 'files');

async function readBlob(fileId: string): Promise<Blob> {
  const storedFile = await get<StoredFile>(fileId, store);
  if (!storedFile) throw new MissingFileError(fileId);
  return storedFile.blob;
}

export const fileStore: FileStore = {
  async importFile(uri, mimeType) {
    // A picked File is only a reference to the user's disk, so its bytes are copied.
    const blob = new Blob([await (await fetch(uri)).arrayBuffer()], { type: mimeType });
    const id = randomUUID();
    await set(id, { blob, importedAt: Date.now() } satisfies StoredFile, store);
    // Without this grant, a browser that is short of space may evict unsent files.
    void navigator.storage.persist();
    return { id, mimeType, byteCount: blob.size };
  },

  async openUri(file) {
    const uri = URL.createObjectURL(await readBlob(file.id));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async appendFilePart(formData, fieldName, file) {
    formData.append(fieldName, await readBlob(file.id), 'upload');
  },

  remove: (fileId) => del(fileId, store),

  list: async () =>
    (await entries<string, StoredFile>(store)).map(([id, { importedAt }]) => ({ id, importedAt })),
};
