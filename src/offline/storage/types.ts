import { z } from 'zod/v3';

/** A picked file in durable storage. It holds no path, because iOS moves the app's directories on update. */
export const localFileSchema = z.object({
  id: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
});
export type LocalFile = z.infer<typeof localFileSchema>;

export type Entry = [key: string, value: string];

export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  /** In the record store, writes all `entries` in one transaction. */
  setMany(entries: Entry[]): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export interface FileStore {
  /** Moves the temporary file at `uri`, such as a picker's result, to durable storage. */
  importFile(uri: string, mimeType: string): Promise<LocalFile>;
  /** Returns a URI for display, and the function that releases it. */
  openUri(file: Pick<LocalFile, 'id' | 'mimeType'>): Promise<{ uri: string; release: () => void }>;
  /** Adds `file` to a multipart body. Throws MissingFileError when its bytes are gone. */
  appendFilePart(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  remove(fileId: string): Promise<void>;
  list(): Promise<{ id: string; importedAt: number }[]>;
}

/** Runs `task` after every earlier task with the same `name` has settled. */
export type WithLock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

export class StorageWriteError extends Error {
  readonly code = 'storage_write_failed';

  constructor(cause: unknown) {
    super(`writing to the device's storage failed: ${String(cause)}`, { cause });
  }
}

export class MissingFileError extends Error {
  constructor(fileId: string) {
    super(`local file ${fileId} does not exist`);
  }
}
