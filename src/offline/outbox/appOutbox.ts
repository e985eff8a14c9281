import { onlineManager } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { useSessionStore } from '@/session/sessionStore';

import { connectOtherInstances, withLock } from '../storage/coordination';
import { fileStore } from '../storage/fileStore';
import { recordStore } from '../storage/recordStore';
import { createOutbox } from './createOutbox';
import { createTransport } from './transport';

const otherInstances = connectOtherInstances(() => void outbox.load());

export const outbox = createOutbox({
  records: recordStore,
  files: fileStore,
  transport: createTransport(apiClient, fileStore),
  withLock,
  onWrite: otherInstances.notify,
  getCredentials: () => {
    const { token, profile } = useSessionStore.getState();
    return token && profile ? { userId: profile.id, token } : undefined;
  },
  // The server refuses every write until a temporary password is changed.
  canSend: () =>
    onlineManager.isOnline() && !useSessionStore.getState().profile?.must_change_password,
  getNow: () => Date.now(),
});
