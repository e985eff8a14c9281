import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { PublishDialog } from '@/features/imports/components/PublishDialog';

import type { ProjectDetail } from '../../types';

/** For admins. The dialog outlives the notice, so that iOS dismisses it before it unmounts. */
export function UnpublishedNotice({ project }: { project: ProjectDetail }) {
  const { t } = useTranslation(['projects', 'imports']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      {!project.published && (
        <Notice icon="eye-off" message={t('overview.staffOnly')}>
          <Button
            variant="text"
            label={t('overview.publish')}
            onPress={() => setIsDialogVisible(true)}
            className="-mb-2 -ml-1"
          />
        </Notice>
      )}
      <PublishDialog
        isVisible={isDialogVisible}
        projectIds={[project.id]}
        onClose={() => setIsDialogVisible(false)}
        onPublished={() => showToast(t('imports:publish.done', { count: 1 }))}
      />
    </>
  );
}
