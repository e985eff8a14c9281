import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { MissingFileError, type FileStore, type LocalFile } from './types';

declare global {
  interface FormData {
    /** React Native reads such a part in native code, so its bytes never enter JavaScript. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

// iOS picks a decoder by the extension.
const EXTENSIONS: Record<string, string> = {
  'image/png': 'png',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'local-files');
}

/** Each file has a directory of its own, whose modification time is the time of the import. */
function getFileDirectory(fileId: string): Directory {
  return new Directory(getRootDirectory(), fileId);
}

function getStoredFile({ id, mimeType }: Pick<LocalFile, 'id' | 'mimeType'>): File {
  return new File(getFileDirectory(id), `upload.${EXTENSIONS[mimeType] ?? 'jpg'}`);
}

export const fileStore: FileStore = {
  async importFile(uri, mimeType) {
    const id = randomUUID();
    getFileDirectory(id).create({ intermediates: true });
    // A copy of a video would need up to 100 MB more on a phone that is nearly full.
    await new File(uri).move(getStoredFile({ id, mimeType }));
    return { id, mimeType, byteCount: getStoredFile({ id, mimeType }).size };
  },

  openUri: async (file) => ({ uri: getStoredFile(file).uri, release: () => undefined }),

  async appendFilePart(formData, fieldName, file) {
    const storedFile = getStoredFile(file);
    if (!storedFile.exists) throw new MissingFileError(file.id);
    formData.append(fieldName, { uri: storedFile.uri, name: storedFile.name, type: file.mimeType });
  },

  async remove(fileId) {
    const directory = getFileDirectory(fileId);
    if (directory.exists) directory.delete();
  },

  async list() {
    const rootDirectory = getRootDirectory();
    if (!rootDirectory.exists) return [];
    return rootDirectory.list().map((entry) => ({
      id: entry.name,
      importedAt: entry.info().modificationTime ?? 0,
    }));
  },
};
