import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Notifikasi',
  markAllRead: 'Tandai semua dibaca',
  markRead: 'Tandai sudah dibaca',
  unread: 'Belum dibaca',
  kinds: { project_late: 'Proyek terlambat', new_report: 'Aduan baru' },
  empty: {
    title: 'Belum ada notifikasi',
    message: 'Proyek yang terlambat dan aduan yang masuk akan tampil di sini.',
    action: 'Lihat proyek',
  },
  push: {
    channelName: 'Proyek dan aduan',
    label: 'Notifikasi',
    on: 'Aktif',
    off: 'Nonaktif',
    promptTitle: 'Ketahui segera saat proyek terlambat',
    promptMessage: 'Notifikasi dapat diterima di ponsel ini meski Tilik ditutup.',
    enable: 'Aktifkan notifikasi',
    denied: 'Izin notifikasi nonaktif, sehingga notifikasi hanya tampil saat Tilik dibuka.',
  },
};
