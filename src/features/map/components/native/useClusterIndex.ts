import { useRef, useState } from 'react';
import type Supercluster from 'supercluster';

import type { PinMarkerProps } from './PinMarker';

type ClusterIndex = Supercluster<PinMarkerProps>;

/**
 * react-native-map-clustering writes a new index to `indexRef` one render before its handlers use
 * it. A camera event in between fills the map from the previous index: new pins are missing, and
 * `getLeaves` throws for cluster IDs that the new index lacks.
 */
export function useClusterIndex() {
  const indexRef = useRef<ClusterIndex>(null);
  const committedIndexRef = useRef<ClusterIndex>(null);
  const [rebuildCount, setRebuildCount] = useState(0);

  function markIndexCommitted() {
    committedIndexRef.current = indexRef.current;
  }

  /** Call on each camera event. The previous index serves its clusters until the rebuild. */
  function rebuildIfStale() {
    if (indexRef.current === committedIndexRef.current) return;
    indexRef.current = committedIndexRef.current;
    setRebuildCount((count) => count + 1);
  }

  return { indexRef, rebuildCount, markIndexCommitted, rebuildIfStale };
}
