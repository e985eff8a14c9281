const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 2 * MEGABYTE;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_ATTACHMENT_COUNT = 10;
