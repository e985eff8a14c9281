import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchPreview } from '../services/importService';
import type { ImportOptions, ImportPreview, PickedFile } from '../types';

/** Each preview uploads the file, and a browser's date input reports every typed digit. */
const DEBOUNCE_MS = 300;

export function useImportPreview(file: PickedFile, options: ImportOptions) {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [preview, setPreview] = useState<ImportPreview>();

  const query = useQuery({
    queryKey: ['import-preview', file.uri, options],
    queryFn: async ({ signal }) => {
      if (preview) await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      return fetchPreview(file, options, signal, setUploadedFraction);
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    structuralSharing: false,
  });
  // The last preview stays on screen while the next one loads or fails.
  if (query.data && query.data !== preview) setPreview(query.data);

  return {
    preview,
    uploadedFraction,
    isFetching: query.isFetching,
    error: query.isFetching ? null : query.error,
    refetch: () => void query.refetch(),
  };
}
