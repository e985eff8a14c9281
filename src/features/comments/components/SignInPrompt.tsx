import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSession } from '@/session/useSession';

/** Takes the composer's place for everyone but a citizen. */
export function SignInPrompt() {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const { isStaff } = useSession();

  if (isStaff) return <Notice title={t('signIn.action')} message={t('signIn.staffMessage')} />;
  return (
    <Button
      icon="chatbubble"
      label={t('signIn.action')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
