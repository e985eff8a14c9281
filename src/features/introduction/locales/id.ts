import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  skip: 'Lewati',
  next: 'Lanjut',
  start: 'Buka peta',
  position: 'Langkah {{number}} dari {{total}}',
  slides: {
    map: {
      title: 'Semua proyek dalam satu peta',
      message:
        'Lihat jalan, jembatan, dan drainase yang dibangun di sekitar Anda, beserta nilai kontrak dan penyedianya.',
    },
    progress: {
      title: 'Realisasi dibandingkan rencana',
      message: 'Batang menunjukkan realisasi fisik. Garis tegak menandai rencana hari ini.',
    },
    report: {
      title: 'Adukan, lalu pantau',
      message: 'Kirim foto jalan rusak atau banjir, lalu ikuti tindak lanjut dari dinas.',
    },
  },
};
