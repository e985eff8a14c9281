import { getDocumentAsync } from 'expo-document-picker';

import { FILE_FORMATS } from '@/features/exports/services/types';

import type { PickedFile } from '../types';

// Android's providers label a CSV file with any of these.
const CSV_TYPES = ['text/comma-separated-values', 'application/vnd.ms-excel', 'text/plain'];

/** Resolves to null when the admin cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: [FILE_FORMATS.xlsx.mimeType, FILE_FORMATS.csv.mimeType, ...CSV_TYPES],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const { uri, name, size = 0 } = asset;
  return {
    uri,
    name,
    byteCount: size,
    // Android's HTTP client refuses a part whose file name is not ASCII.
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, { uri, name: 'sheet', type: 'application/octet-stream' }),
  };
}
