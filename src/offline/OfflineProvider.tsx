import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { reportCrash } from '@/utils/crashReporting';

import { clearImagesOnSignOut } from './cache/clearImagesOnSignOut';
import { createCachePersistence } from './cache/persistence';
import { monitorConnectivity } from './connectivity/monitorConnectivity';
import { installServiceWorker } from './installServiceWorker';
import { outbox } from './outbox/appOutbox';
import { KeepAwakeWhileSending } from './outbox/KeepAwakeWhileSending';
import { runOutbox } from './outbox/runOutbox';
import { removeOrphanedFiles } from './removeOrphanedFiles';
import { cacheStore } from './storage/cacheStore';
import { useOwnerId } from './useOwnerId';

/** Runs the outbox and the persisted query cache, and renders `children` once both are loaded. */
export function OfflineProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  const [cache] = useState(() => createCachePersistence(queryClient, cacheStore, reportCrash));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    installServiceWorker();
    removeOrphanedFiles(Date.now()).catch(reportCrash);
  }, []);

  useEffect(() => monitorConnectivity(), []);
  useEffect(() => clearImagesOnSignOut(), []);
  useEffect(() => cache.subscribe(), [cache]);
  useEffect(() => runOutbox(queryClient, reportCrash), [queryClient]);

  // A layout effect, so that no frame shows the previous user's data.
  useLayoutEffect(() => {
    const loading = [cache.setOwner(ownerId), outbox.load().catch(reportCrash)];
    void Promise.all(loading).then(() => setIsLoaded(true));
  }, [cache, ownerId]);

  return (
    <>
      <KeepAwakeWhileSending />
      {isLoaded && children}
    </>
  );
}
