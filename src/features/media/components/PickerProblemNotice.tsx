import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';

import type { PickerProblem } from '../hooks/useAttachmentPicker';

export function PickerProblemNotice({ problem }: { problem: PickerProblem | undefined }) {
  const { t } = useTranslation('media');
  if (!problem) return null;
  if ('message' in problem) return <Notice color="danger" message={problem.message} />;
  return (
    <PermissionNotice
      title={t(`picker.${problem.deniedOrigin}DeniedTitle`)}
      message={t(`picker.${problem.deniedOrigin}DeniedMessage`)}
    />
  );
}
