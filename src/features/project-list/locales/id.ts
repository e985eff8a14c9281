import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  searchPlaceholder: 'Cari nama atau penyedia',
  summary: 'Ringkasan',
  import: 'Impor',
  addProject: 'Tambah proyek',
  all: 'Semua',
  unpublished: 'Belum Terbit',
  projectCount_one: '{{count}} proyek',
  projectCount_other: '{{count, number}} proyek',
  actualAndPlanned: 'realisasi · {{planned}} rencana',
  endsOn: 'berakhir {{date}}',
  endsToday: 'Berakhir hari ini',
  daysLeft_one: '{{date}} · sisa {{count}} hari',
  daysLeft_other: '{{date}} · sisa {{count}} hari',
  sort: { deviation: 'Urut deviasi', end_date: 'Urut tanggal selesai' },
  scope: { assigned: 'Tugas saya', following: 'Diikuti', unpublished: 'Belum Terbit' },
  filters: {
    title: 'Filter',
    category: 'Kategori',
    district: 'Kecamatan',
    anyDistrict: 'Semua kecamatan',
    year: 'Tahun',
    anyYear: 'Semua tahun',
    reset: 'Atur ulang',
    show_one: 'Tampilkan {{count}} proyek',
    show_other: 'Tampilkan {{count, number}} proyek',
  },
  empty: {
    title: 'Belum ada proyek yang diterbitkan',
    message: 'Proyek akan tampil di sini setelah diterbitkan oleh dinas.',
    adminMessage: 'Tambahkan proyek, atau impor lembar kerja dari tab Proyek.',
    addFirst: 'Tambah proyek pertama',
    refresh: 'Periksa lagi',
  },
  noMatches: {
    title: 'Tidak ada proyek yang cocok',
    message: 'Coba kata lain atau kurangi filter.',
    clear: 'Tampilkan semua proyek',
  },
  errors: {},
};
