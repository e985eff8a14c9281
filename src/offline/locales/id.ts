import type { Translation } from '@/i18n/types';

import type { en } from './en';

export const id: Translation<typeof en> = {
  banner: {
    withTime: 'Offline — terakhir diperbarui {{time}}',
    withoutData: 'Offline',
  },
  errors: {
    file_missing: 'Ada foto atau video yang sudah tidak tersimpan di perangkat ini.',
    item_not_editable: 'Data ini sudah dalam pengiriman, sehingga tidak dapat diubah lagi.',
    storage_write_failed:
      'Gagal menyimpan di perangkat ini. Kosongkan ruang penyimpanan, lalu coba lagi.',
  },
};
