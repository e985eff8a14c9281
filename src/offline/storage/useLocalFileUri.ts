import { useEffect, useState } from 'react';

import { fileStore } from './fileStore';
import type { LocalFile } from './types';

/** Returns a URI that shows `file`, or undefined while it opens and when its bytes are gone. */
export function useLocalFileUri(file: LocalFile | undefined): string | undefined {
  const [opened, setOpened] = useState<{ id: string; uri: string }>();
  const { id, mimeType } = file ?? {};

  useEffect(() => {
    if (id === undefined || mimeType === undefined) return;
    const opening = fileStore.openUri({ id, mimeType }).catch(() => undefined);
    let isCurrent = true;
    void opening.then((handle) => isCurrent && handle && setOpened({ id, uri: handle.uri }));
    return () => {
      isCurrent = false;
      void opening.then((handle) => handle?.release());
    };
  }, [id, mimeType]);

  return opened?.id === id ? opened?.uri : undefined;
}
