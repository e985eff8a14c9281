import type { DownloadedFile } from './types';

/** Safari starts reading the URL some time after the click. */
const REVOKE_DELAY_MS = 60_000;

export async function saveFile({ name, format, content }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: format.mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
