import type { AxiosRequestConfig } from 'axios';

import { apiClient } from '@/api/client';

import { saveFile } from './saveFile';
import { FILE_FORMATS, type FileExtension } from './types';

/** A workbook of 100,000 reports takes the server far longer than an ordinary request. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

/** Fetches a file, then shares it on a phone or downloads it in a browser. */
export async function downloadFile(
  request: AxiosRequestConfig,
  baseName: string,
  extension: FileExtension,
): Promise<void> {
  const { data } = await apiClient.request<ArrayBuffer>({
    ...request,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await saveFile({
    name: `${baseName}.${extension}`,
    format: FILE_FORMATS[extension],
    content: data,
  });
}
