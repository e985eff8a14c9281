import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Akun',
  visitor: {
    title: 'Anda menjelajah sebagai tamu',
    message: 'Masuk untuk berkomentar, mengikuti proyek, dan mengirim aduan.',
  },
  groups: {
    work: 'Aktivitas saya',
    administration: 'Administrasi',
    preferences: 'Pengaturan',
    about: 'Tentang',
    account: 'Akun',
  },
  rows: {
    blockedAuthors: 'Pengguna diblokir',
    staff: 'Akun pegawai',
    import: 'Impor proyek',
    flaggedComments: 'Komentar dilaporkan',
    auditLog: 'Log audit',
    terms: 'Syarat Penggunaan',
    privacy: 'Kebijakan Privasi',
    contact: 'Hubungi dinas',
    deletionPage: 'Cara menghapus data Anda',
  },
  language: { label: 'Bahasa', system: 'Perangkat' },
  theme: {
    label: 'Tema',
    hint: 'Tema terang lebih mudah dibaca di bawah sinar matahari.',
    dark: 'Gelap',
    light: 'Terang',
    system: 'Sistem',
  },
  version: 'Tilik {{version}}',
  signIn: {
    title: 'Masuk',
    heading: 'Selamat datang di Tilik',
    message: 'Pantau pekerjaan umum di sekitar Anda, dan sampaikan kerusakan kepada dinas.',
    staff: 'Pegawai dinas',
    email: 'Email',
    password: 'Kata sandi',
    submit: 'Masuk dengan email',
    forgotPassword: 'Lupa kata sandi? Minta admin untuk mengatur ulang.',
    agreement: 'Dengan masuk, Anda menyetujui syarat penggunaan dan kebijakan privasi.',
    welcome: 'Masuk sebagai {{name}}',
  },
  signOut: {
    label: 'Keluar',
    title: 'Keluar dari akun?',
    message: 'Anda tetap dapat memantau proyek sebagai tamu.',
    done: 'Anda telah keluar',
  },
  deletion: {
    label: 'Hapus akun',
    title: 'Hapus akun Anda?',
    message:
      'Profil, akses masuk, dan daftar proyek yang Anda ikuti akan dihapus. Tindakan ini tidak dapat dibatalkan.',
    keptForCitizen: 'Komentar dan aduan Anda tetap disimpan tanpa nama.',
    keptForStaff: 'Laporan progres, foto, dan video Anda tetap disimpan tanpa nama.',
    done: 'Akun Anda telah dihapus',
  },
  password: {
    title: 'Ubah kata sandi',
    requiredTitle: 'Buat kata sandi',
    requiredMessage:
      'Kata sandi Anda bersifat sementara. Ganti dengan kata sandi sendiri untuk melanjutkan.',
    current: 'Kata sandi saat ini',
    temporary: 'Kata sandi sementara',
    new: 'Kata sandi baru',
    newHint: 'Minimal {{limit}} karakter. Akun Anda akan keluar dari perangkat lain.',
    confirmation: 'Ulangi kata sandi baru',
    submit: 'Simpan kata sandi',
    done: 'Kata sandi telah diubah',
  },
  errors: {
    invalid_credentials: 'Email atau kata sandi salah.',
    last_admin: 'Akun ini satu-satunya admin aktif. Tambahkan admin lain terlebih dahulu.',
    password_change_required: 'Ganti kata sandi sementara Anda terlebih dahulu.',
    password_mismatch: 'Kedua kata sandi tidak sama.',
    password_unchanged: 'Kata sandi baru harus berbeda dari kata sandi saat ini.',
    wrong_password: 'Kata sandi salah.',
  },
};
