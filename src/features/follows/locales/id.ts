import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  follow: 'Ikuti proyek',
  unfollow: 'Berhenti mengikuti proyek',
  followed: 'Anda mengikuti proyek ini',
  unfollowed: 'Tidak lagi mengikuti',
  signInToFollow: 'Masuk untuk mengikuti proyek',
  share: 'Bagikan proyek',
  linkCopied: 'Tautan disalin',
  shareFailed: 'Tautan tidak dapat dibagikan.',
  errors: {},
};
