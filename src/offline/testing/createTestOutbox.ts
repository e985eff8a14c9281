import { createOutbox } from '../outbox/createOutbox';
import type { SendFailure } from '../outbox/failures';
import type { Credentials } from '../outbox/sender';
import { SendError, type Transport } from '../outbox/transport';
import { fileStore } from '../storage/fileStore';
import { createProcessLock } from '../storage/processLock';
import { recordStore } from '../storage/recordStore';

export function buildSendError(
  status: number | null,
  details: Partial<SendFailure> = {},
): SendError {
  return new SendError({ status, code: 'test_error', errors: [], ...details });
}

/** Creates an outbox on the phone's real stores, with a mock transport, clock and session. */
export function createTestOutbox() {
  const environment = {
    now: Date.parse('2027-07-01T03:00:00Z'),
    isOnline: true,
    credentials: { userId: 'sari', token: 'sari-token' } as Credentials | undefined,
  };
  const transport = {
    createRecord: jest.fn<Promise<void>, Parameters<Transport['createRecord']>>(),
    uploadReportPhoto: jest.fn<Promise<void>, Parameters<Transport['uploadReportPhoto']>>(),
  };
  const outbox = createOutbox({
    records: recordStore,
    files: fileStore,
    withLock: createProcessLock(),
    onWrite: () => undefined,
    transport,
    getCredentials: () => environment.credentials,
    canSend: () => environment.isOnline,
    getNow: () => environment.now,
  });
  return {
    outbox,
    transport,
    environment,
    getItems: () => outbox.itemStore.getState().items,
    getSentIds: () => transport.createRecord.mock.calls.map(([item]) => item.id),
    getUploadedPhotoIds: () => transport.uploadReportPhoto.mock.calls.map(([photo]) => photo.id),
  };
}
