const MEGABYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 2 * MEGABYTE;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
/** Android's camera has no quality option. At its usual 20 Mbit/s, 60 s is 150 MB. */
export const MAX_ANDROID_RECORDING_SECONDS = 40;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_ATTACHMENT_COUNT = 10;
