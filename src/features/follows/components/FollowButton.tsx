import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useSession } from '@/session/useSession';

import { useFollowing } from '../hooks/useFollowing';

/** Staff get no button: they receive alerts instead. */
export function FollowButton({ project }: { project: { id: string } }) {
  const { t } = useTranslation('follows');
  const navigation = useNavigation();
  const { isCitizen, isStaff } = useSession();
  const { isFollowing, toggleFollowing } = useFollowing(project.id);

  function openSignIn() {
    showToast(t('signInToFollow'), 'info');
    navigation.navigate('SignIn');
  }

  if (isStaff) return null;
  return (
    <IconButton
      icon={isFollowing ? 'bookmark' : 'bookmark-outline'}
      color={isFollowing ? 'accent-text' : 'foreground'}
      label={t(isFollowing ? 'unfollow' : 'follow')}
      onPress={isCitizen ? toggleFollowing : openSignIn}
    />
  );
}
