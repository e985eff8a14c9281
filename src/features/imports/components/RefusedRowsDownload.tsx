import { useTranslation } from 'react-i18next';

import { DownloadRow } from '@/features/exports/components/DownloadRow';

import { downloadRefusedRows } from '../services/importService';
import type { ImportOptions, PickedFile } from '../types';

export function RefusedRowsDownload({
  file,
  options,
}: {
  file: PickedFile;
  options: ImportOptions;
}) {
  const { t } = useTranslation('imports');
  return (
    <DownloadRow
      icon="alert-circle-outline"
      label={t('refusedRows.label')}
      description={t('refusedRows.description')}
      download={() => downloadRefusedRows(file, options)}
    />
  );
}
