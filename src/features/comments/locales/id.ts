import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  deletedAuthor: 'Akun dihapus',
  you: 'Anda',
  hidden: 'Disembunyikan',
  flaggedByYou: 'Anda laporkan',
  empty: {
    title: 'Belum ada komentar',
    message: 'Pertanyaan dan masukan tentang proyek ini tampil di sini.',
  },
  signIn: {
    action: 'Masuk untuk berkomentar',
    staffMessage: 'Komentar hanya untuk akun warga. Anda masuk sebagai pegawai.',
  },
  composer: {
    label: 'Tulis komentar',
    placeholder: 'Tulis komentar publik',
    submit: 'Kirim komentar',
    rateLimited: 'Batas komentar per jam tercapai. Anda dapat berkomentar lagi pukul {{time}}.',
  },
  menu: {
    open: 'Pilihan untuk komentar {{name}}',
    title: 'Komentar {{name}}',
    delete: 'Hapus komentar',
    flag: 'Laporkan komentar',
    flagHint: 'Minta dinas meninjaunya sebagai spam atau pelanggaran.',
    flagDone: 'Dilaporkan. Dinas akan meninjaunya.',
    block: 'Blokir {{name}}',
    blockHint: 'Komentarnya tidak lagi ditampilkan kepada Anda.',
    hide: 'Sembunyikan komentar',
    hideHint: 'Hanya admin yang dapat melihatnya.',
    restore: 'Pulihkan komentar',
    restoreHint: 'Semua orang dapat melihatnya kembali.',
  },
  deletion: {
    title: 'Hapus komentar Anda?',
    message: 'Tindakan ini tidak dapat dibatalkan.',
    done: 'Komentar dihapus',
  },
  block: {
    title: 'Blokir {{name}}?',
    message:
      'Anda tidak akan melihat komentarnya, dan ia tidak diberi tahu. Blokir dapat dibuka di Akun.',
    confirm: 'Blokir',
    done: '{{name}} diblokir',
  },
  moderation: {
    title: 'Komentar dilaporkan',
    stateLabel: 'Komentar yang ditampilkan',
    states: { flagged: 'Perlu ditinjau', hidden: 'Disembunyikan' },
    flagCount_one: 'Dilaporkan {{count}} kali',
    flagCount_other: 'Dilaporkan {{count}} kali',
    hide: 'Sembunyikan',
    keep: 'Biarkan',
    restore: 'Pulihkan',
    hideDone: 'Komentar disembunyikan',
    showDone: 'Komentar dapat dilihat semua orang',
    empty: {
      flagged: {
        title: 'Tidak ada yang perlu ditinjau',
        message: 'Komentar yang dilaporkan warga tampil di sini.',
      },
      hidden: {
        title: 'Tidak ada komentar tersembunyi',
        message: 'Komentar yang disembunyikan admin tampil di sini dan dapat dipulihkan.',
      },
    },
  },
  blocked: {
    title: 'Pengguna diblokir',
    message: 'Komentar dari pengguna berikut tidak ditampilkan kepada Anda.',
    unblock: 'Buka blokir',
    unblockName: 'Buka blokir {{name}}',
    done: 'Blokir {{name}} dibuka',
    empty: {
      title: 'Belum ada yang diblokir',
      message: 'Untuk memblokir seseorang, buka pilihan pada salah satu komentarnya.',
    },
  },
  errors: {},
};
