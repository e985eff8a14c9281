import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Kotak Keluar',
  emptyTitle: 'Semua sudah terkirim',
  emptyMessage: 'Data yang Anda simpan tanpa sinyal menunggu di sini dan terkirim otomatis.',
  pausedTitle: 'Masuk untuk mengirim',
  pausedMessage:
    'Data yang belum terkirim tersimpan di perangkat ini, dan dikirim setelah akun pembuatnya masuk.',
  otherAccount:
    'Perangkat ini juga menyimpan data akun lain yang belum terkirim. Data itu menunggu akunnya masuk.',
  keepOpen: 'Data hanya dikirim saat Tilik terbuka. Buka kembali Tilik setelah ada sinyal.',
  sections: { failed: 'Perlu tindakan', waiting: 'Dalam antrean' },
  progressUpdate: 'Laporan progres',
  pills: { queued: 'Menunggu Dikirim', sending: 'Mengirim', failed: 'Gagal Dikirim' },
  explanations: {
    offline: 'Tersimpan di ponsel ini. Dikirim saat Anda kembali online.',
    offlineWeb: 'Tersimpan di peramban ini. Dikirim saat Anda kembali online.',
    queued: 'Tersimpan. Dikirim sesuai urutan.',
    blockedUpdate: 'Menunggu laporan sebelumnya untuk proyek ini.',
    blockedMedia: 'Dikirim setelah laporan progresnya.',
    retrying: 'Server belum mengonfirmasi. Pengiriman diulang otomatis.',
    rateLimited: 'Batas pengiriman tercapai. Dikirim otomatis pukul {{time}}.',
    forbidden: 'Akun Anda tidak berwenang mengirim data ini. Hubungi admin, lalu coba lagi.',
    conflict: 'Data ini bentrok dengan data di server. Buang, lalu isi kembali.',
    projectNotFound: 'Proyek ini sudah tidak ada.',
  },
  attachedMedia_one: '{{count}} foto atau video menyusul',
  attachedMedia_other: '{{count}} foto atau video menyusul',
  uploadProgress: 'Progres unggahan',
  actions: {
    retryNow: 'Coba sekarang',
    discard: 'Buang',
    cancelUpload: 'Batalkan unggahan',
    sendMediaOnly: 'Kirim medianya saja',
    forItem: '{{action}}: {{title}}',
  },
  discard: {
    title: 'Buang data ini?',
    message: 'Data dihapus dari perangkat ini dan tidak akan dikirim.',
    messageWithMedia:
      'Data dihapus dari perangkat ini beserta foto dan videonya, dan tidak akan dikirim.',
    mayHaveArrived: 'Data mungkin sudah sampai di server. Jika demikian, data tetap ada di sana.',
    keep: 'Jangan buang',
  },
  editMedia: { title: 'Ubah media', source: 'Sumber', caption: 'Keterangan' },
  toasts: {
    update: 'Laporan progres terkirim',
    report: 'Aduan terkirim',
    media: 'Media terunggah',
  },
  banner: {
    failed_one: '{{count}} data gagal dikirim',
    failed_other: '{{count}} data gagal dikirim',
    paused: 'Ada data belum terkirim. Silakan masuk.',
  },
  unsent_one: '{{count}} data belum terkirim',
  unsent_other: '{{count}} data belum terkirim',
  signOutWarning:
    'Data tetap tersimpan di perangkat ini, dan baru dikirim setelah Anda masuk kembali di sini.',
  errors: {},
};
