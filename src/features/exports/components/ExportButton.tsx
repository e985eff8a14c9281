import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { SettingsGroup } from '@/components/SettingsList';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/session/useSession';

import {
  downloadOc4idsPackage,
  downloadProjectsCsv,
  downloadRecap,
  downloadReports,
} from '../services/exportService';
import { DownloadRow } from './DownloadRow';

type ExportButtonProps = {
  /** `projects` offers open data to everyone and the recap to staff. `reports` is for staff. */
  kind: 'projects' | 'reports';
  /** Limits the recap to one budget year. */
  year?: number;
  variant?: 'plain' | 'outlined';
};

export function ExportButton({ kind, year, variant }: ExportButtonProps) {
  const { t } = useTranslation('exports');
  const { isStaff } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (kind === 'reports' && !isStaff) return null;
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('title')}
        variant={variant}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('title')} onClose={() => setIsSheetVisible(false)}>
        {isStaff && (
          <SettingsGroup title={t('forStaff')}>
            {kind === 'reports' ? (
              <DownloadRow
                icon="megaphone-outline"
                label={t('reports.label')}
                description={t('reports.description')}
                download={downloadReports}
              />
            ) : (
              <DownloadRow
                icon="print-outline"
                label={year ? t('recap.labelWithYear', { year }) : t('recap.label')}
                description={t('recap.description')}
                download={() => downloadRecap(year)}
              />
            )}
          </SettingsGroup>
        )}
        {kind === 'projects' && (
          <SettingsGroup title={t('openData')}>
            <DownloadRow
              icon="grid-outline"
              label={t('csv.label')}
              description={t('csv.description')}
              download={downloadProjectsCsv}
            />
            <DownloadRow
              icon="code-slash-outline"
              label={t('oc4ids.label')}
              description={t('oc4ids.description')}
              download={downloadOc4idsPackage}
            />
          </SettingsGroup>
        )}
      </Sheet>
    </>
  );
}
