import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  add: 'Tambah kamera',
  editCamera: 'Ubah {{name}}',
  watch: 'Tonton langsung',
  watchCamera: 'Tonton langsung: {{name}}',
  live: 'Langsung',
  stop: 'Hentikan',
  fullScreen: 'Layar penuh',
  unavailable: 'Kamera tidak tersedia',
  inactive: 'Dinonaktifkan oleh dinas',
  offline: 'CCTV memerlukan koneksi internet',
  emptyTitle: 'Belum ada kamera di lokasi ini',
  emptyMessage: 'Foto dan video pekerjaan tersedia di tab Media.',
  emptyAdminMessage: 'Tambahkan siaran agar warga dapat memantau pekerjaan secara langsung.',
  editor: {
    editTitle: 'Ubah kamera',
    name: 'Nama kamera',
    namePlaceholder: 'Contoh: Abutmen barat',
    streamUrl: 'URL siaran',
    streamUrlHint: 'Alamat HLS yang berakhiran .m3u8. Alamat ini terlihat oleh semua penonton.',
    test: 'Uji siaran',
    project: 'Proyek',
    chooseProject: 'Pilih proyek',
    searchProjects: 'Cari nama proyek',
    noProjectMatch: 'Tidak ada proyek dengan nama tersebut.',
    active: 'Aktif',
    activeHint: 'Jika dimatikan, penonton melihat “Kamera tidak tersedia”.',
    save: 'Simpan kamera',
    saved: 'Kamera disimpan',
    delete: 'Hapus kamera',
    deleteTitle: 'Hapus kamera ini?',
    deleteMessage: '{{name}} dihapus dari proyek dan tidak dapat dikembalikan.',
    deleted: 'Kamera dihapus',
    notFoundTitle: 'Kamera ini sudah tidak ada',
  },
  errors: {
    stream_url_not_https: 'Masukkan alamat yang diawali https://.',
    stream_url_has_credentials:
      'Hapus nama pengguna dan kata sandi. Semua penonton dapat melihatnya.',
    stream_url_not_hls: 'Masukkan alamat HLS yang berakhiran .m3u8.',
  },
};
