import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { TabScreen } from '@/components/Screen';
import { Text } from '@/components/Text';

const STEPS = [
  { key: 'photo', icon: 'camera-outline' },
  { key: 'review', icon: 'construct-outline' },
  { key: 'follow', icon: 'notifications-outline' },
] as const;

export function SignInInvitation() {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  return (
    <TabScreen width="full">
      <ScrollView contentContainerClassName="w-full max-w-[440px] grow justify-center gap-5 self-center p-4">
        <View className="items-center gap-2">
          <Illustration name="road" />
          <Text role="heading" variant="heading" className="mt-2 text-center">
            {t('invitation.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('invitation.message')}
          </Text>
        </View>
        <Card className="gap-3.5">
          {STEPS.map(({ key, icon }) => (
            <View key={key} className="flex-row items-center gap-3">
              <Icon name={icon} size={22} color="muted" />
              <Text className="flex-1">{t(`invitation.steps.${key}`)}</Text>
            </View>
          ))}
        </Card>
        <Button
          label={t('invitation.action')}
          onPress={() => navigation.navigate('SignIn', { intent: 'report' })}
        />
      </ScrollView>
    </TabScreen>
  );
}
