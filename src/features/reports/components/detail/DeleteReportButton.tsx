import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';

import { useDeleteReport } from '../../hooks/useReportMutations';
import type { ReportSummary } from '../../types';

export function DeleteReportButton({ report }: { report: ReportSummary }) {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteReport(report.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteReport() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('deletion.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      {report.status === 'submitted' && (
        <IconButton
          icon="trash-outline"
          label={t('deletion.action')}
          onPress={() => {
            deletion.reset();
            setIsConfirming(true);
          }}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteReport}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
