import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useSession } from '@/session/useSession';

export function ProfileHeader() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { profile, isStaff } = useSession();
  const subtitle = profile ? profile.email : t('visitor.message');

  return (
    <View className="items-center gap-1 pt-3">
      <View className="mb-2 rounded-full border-2 border-border p-1">
        <Avatar name={profile?.display_name} imageUrl={profile?.avatar_url} size={84} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {profile?.display_name ?? t('visitor.title')}
      </Text>
      {subtitle ? (
        <Text color="muted" className="max-w-[320px] text-center">
          {subtitle}
        </Text>
      ) : null}
      {profile ? (
        <View className="mt-1.5">
          <Pill
            label={t(`common:role.${profile.role}`)}
            color="info"
            icon={isStaff ? 'shield-checkmark' : 'person'}
          />
        </View>
      ) : (
        <Button
          label={t('common:actions.signIn')}
          icon="log-in-outline"
          onPress={() => navigation.navigate('SignIn')}
          className="mt-3 self-stretch"
        />
      )}
    </View>
  );
}
