import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getAppUrl } from '@/api/urls';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';

import { shareLink } from '../services/shareLink';

type ShareButtonProps = { project: { id: string; name: string; published: boolean } };

/** A draft gets no button, since the public could not open its link. */
export function ShareButton({ project }: ShareButtonProps) {
  const { t } = useTranslation('follows');

  async function shareProject() {
    try {
      const outcome = await shareLink(project.name, getAppUrl(`/projects/${project.id}`));
      if (outcome === 'copied') showToast(t('linkCopied'));
    } catch {
      showToast(t('shareFailed'), 'error');
    }
  }

  if (!project.published) return null;
  return (
    <IconButton
      icon={Platform.OS === 'ios' ? 'share-outline' : 'share-social-outline'}
      label={t('share')}
      onPress={shareProject}
    />
  );
}
