import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Ringkasan',
  titleWithYear: 'Ringkasan {{year}}',
  emptyTitle: 'Belum ada proyek tahun {{year}}',
  emptyMessage: 'Rekapitulasi akan tampil setelah ada proyek pada tahun ini.',
  allProjects: 'Lihat semua proyek',
  projectCount_one: '{{count}} proyek',
  projectCount_other: '{{count}} proyek',
  contractValue: 'Nilai Kontrak',
  physicalProgress: 'Realisasi Fisik',
  disbursed: 'Realisasi Keuangan',
  amountDisbursed: 'Telah Dibayarkan',
  weighting: 'Progres dibobot menurut nilai kontrak.',
  staffScope: 'Untuk pegawai, termasuk proyek yang belum terbit.',
  byCategory: 'Menurut Kategori',
  byDistrict: 'Menurut Kecamatan',
  noDistrict: 'Di luar wilayah',
  lateCount: '{{count}} terlambat',
  showMore: 'Lihat {{count}} lainnya',
  attention: {
    title: 'Perlu Perhatian',
    scope: 'Proyek yang belum selesai, dari semua tahun',
    empty: 'Tidak ada proyek yang perlu perhatian.',
    inDays_one: '{{count}} hari lagi',
    inDays_other: '{{count}} hari lagi',
    days: '{{count}} hari',
    indicators: {
      furthest_behind: 'Deviasi terbesar',
      critical_contract: 'Kontrak kritis',
      turns_late: 'Akan terlambat tanpa progres baru',
      paid_ahead: 'Pembayaran mendahului fisik',
      no_update: 'Belum ada laporan terbaru',
    },
  },
  errors: {},
};
