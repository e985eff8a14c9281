import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../types';

/** Resolves to null when the admin cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: ['.xlsx', '.csv'], base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  URL.revokeObjectURL(asset.uri);
  // A File refers to the disk, and becomes unreadable when Excel saves it during the review.
  const blob = new Blob([await asset.file.arrayBuffer()]);
  return {
    uri: asset.uri,
    name: asset.name,
    byteCount: blob.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, blob, 'sheet'),
  };
}
