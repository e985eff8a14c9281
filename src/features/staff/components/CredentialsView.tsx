import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, Share, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import type { StaffCredentials } from '../services/staffService';

/** The server returns a temporary password once, so it lives only in this view's props. */
export function CredentialsView({
  credentials: { staff, temporary_password: password },
}: {
  credentials: StaffCredentials;
}) {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const shareText = t('credentials.shareText', { email: staff.email, password });

  return (
    <Screen
      title={t('credentials.title')}
      width="form"
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
    >
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
        <Notice
          color="warning"
          icon="key"
          title={t('credentials.heading', { name: staff.display_name })}
          message={t('credentials.message')}
        />
        <Card className="gap-4">
          <View className="gap-1">
            <Text variant="overline">{t('editor.email')}</Text>
            <Text selectable variant="cardTitle">
              {staff.email}
            </Text>
          </View>
          <View className="gap-1">
            <Text variant="overline">{t('temporaryPassword')}</Text>
            <Text
              selectable
              variant="heading"
              testID="temporary-password"
              className="tracking-[1px]"
            >
              {password}
            </Text>
          </View>
        </Card>
        {Platform.OS !== 'web' && (
          <Button
            variant="secondary"
            icon="share-social-outline"
            label={t('credentials.share')}
            onPress={() => Share.share({ message: shareText })}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
