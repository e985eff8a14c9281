import type { en } from '../locales/en';

/** A picked file was refused on the device. `code` selects the sentence that the user sees. */
export class MediaError extends Error {
  constructor(
    readonly code: keyof typeof en.errors,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
