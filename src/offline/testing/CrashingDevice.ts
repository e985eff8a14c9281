import { File } from 'expo-file-system';

import { apiClient } from '@/api/client';

import { createOutbox } from '../outbox/createOutbox';
import type { Credentials } from '../outbox/sender';
import { createTransport } from '../outbox/transport';
import { fileStore } from '../storage/fileStore';
import { createProcessLock } from '../storage/processLock';
import { recordStore } from '../storage/recordStore';
import type { LocalFile } from '../storage/types';

/** Node has no `{ uri }` file part, so the stored bytes go as a Blob. */
async function appendFilePart(formData: FormData, fieldName: string, file: LocalFile) {
  const bytes = await new File((await fileStore.openUri(file)).uri).bytes();
  formData.append(fieldName, new Blob([bytes], { type: file.mimeType }), 'upload');
}

/**
 * A phone with the real stores and transport, whose app can be killed before and after each disk
 * write and each request. Only the disk survives a restart.
 */
export class CrashingDevice {
  credentials: Credentials | undefined;
  now = Date.parse('2025-07-01T02:00:00Z');
  shouldCrash = () => false;
  crashCount = 0;
  private hasCrashed = () => false;
  outbox = this.startApp();

  private startApp() {
    let hasCrashed = false;
    this.hasCrashed = () => hasCrashed;
    const checkpoint = () => {
      hasCrashed ||= this.shouldCrash();
      if (hasCrashed) throw new Error('the app was killed');
    };
    const withCheckpoints =
      <Arguments extends unknown[]>(step: (...stepArguments: Arguments) => Promise<void>) =>
      async (...stepArguments: Arguments) => {
        checkpoint();
        await step(...stepArguments);
        checkpoint();
      };
    const transport = createTransport(apiClient, { appendFilePart });

    return createOutbox({
      records: {
        ...recordStore,
        setMany: withCheckpoints(recordStore.setMany),
        remove: withCheckpoints(recordStore.remove),
      },
      files: { ...fileStore, remove: withCheckpoints(fileStore.remove) },
      transport: {
        createRecord: withCheckpoints(transport.createRecord),
        uploadReportPhoto: withCheckpoints(transport.uploadReportPhoto),
      },
      withLock: createProcessLock(),
      onWrite: () => undefined,
      getCredentials: () => this.credentials,
      canSend: () => true,
      getNow: () => this.now,
    });
  }

  /** Sends what is due, with a restart after each crash, and returns the items that remain. */
  async flushQueue() {
    for (;;) {
      try {
        await this.outbox.load();
        await this.outbox.flushQueue();
        return await this.outbox.load();
      } catch (error) {
        if (!this.hasCrashed()) throw error;
        this.crashCount += 1;
        this.outbox = this.startApp();
      }
    }
  }
}
