import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Ekspor',
  forStaff: 'Untuk pegawai',
  openData: 'Data terbuka',
  preparing: 'Menyiapkan berkas',
  recap: {
    label: 'Rekapitulasi',
    labelWithYear: 'Rekapitulasi {{year}}',
    description: 'Excel siap cetak, berisi rencana, realisasi, dan keuangan',
  },
  reports: {
    label: 'Rekapitulasi aduan',
    description: 'Excel, berisi semua aduan dan statusnya',
  },
  csv: { label: 'Tabel proyek', description: 'CSV semua proyek yang diterbitkan' },
  oc4ids: { label: 'Data OC4IDS', description: 'JSON, berisi rencana dan realisasi fisik' },
  fileNames: { recap: 'rekap', reports: 'aduan', projects: 'proyek' },
  errors: {},
};
