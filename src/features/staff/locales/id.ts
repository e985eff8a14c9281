import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Akun pegawai',
  add: 'Tambah pegawai',
  search: 'Cari nama atau email',
  noResults: {
    title: 'Pegawai tidak ditemukan',
    message: 'Periksa ejaan, atau cari dengan email.',
  },
  you: 'Anda',
  inactive: 'Nonaktif',
  temporaryPassword: 'Kata sandi sementara',
  editor: {
    editTitle: 'Akun pegawai',
    name: 'Nama lengkap',
    email: 'Email',
    emailHint: 'Digunakan untuk masuk dan tidak dapat diubah.',
    role: 'Peran',
    roleHints: {
      supervisor: 'Mencatat progres, foto, dan masalah pada proyek yang ditugaskan.',
      admin: 'Mengelola proyek, aduan, komentar, dan pegawai.',
    },
    create: 'Buat akun',
    saved: 'Akun tersimpan',
    access: 'Akses',
  },
  reset: {
    label: 'Atur ulang kata sandi',
    title: 'Atur ulang kata sandi?',
    message: '{{name}} akan keluar dari semua perangkat dan mendapat kata sandi sementara.',
  },
  deactivate: {
    label: 'Nonaktifkan',
    title: 'Nonaktifkan akun ini?',
    message: '{{name}} akan keluar dan tidak dapat masuk kembali. Datanya tetap disimpan.',
    done: 'Akun dinonaktifkan',
  },
  reactivate: { label: 'Aktifkan kembali', done: 'Akun diaktifkan kembali' },
  credentials: {
    title: 'Informasi akun',
    heading: 'Sampaikan kepada {{name}}',
    message: 'Kata sandi hanya ditampilkan sekali dan wajib diganti saat pertama kali masuk.',
    share: 'Bagikan',
    shareText: 'Akun Tilik Anda\nEmail: {{email}}\nKata sandi sementara: {{password}}',
  },
  errors: { email_taken: 'Email ini sudah digunakan akun lain.' },
};
