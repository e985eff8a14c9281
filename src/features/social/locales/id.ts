import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  continueWith: 'Lanjutkan dengan {{provider}}',
  providers: { google: 'Google', facebook: 'Facebook', apple: 'Apple' },
  stillBrowsing: 'Anda tetap dapat menjelajah sebagai tamu.',
  unavailable: 'Akun warga belum tersedia. Anda tetap dapat melihat semua proyek.',
  errors: {
    sign_in_refused: 'Permintaan masuk ditolak. Coba lagi, atau gunakan akun lain.',
    provider_unavailable: 'Penyedia akun tidak merespons. Silakan coba beberapa saat lagi.',
    popup_blocked: 'Peramban memblokir jendela masuk. Izinkan pop-up, lalu coba lagi.',
  },
};
