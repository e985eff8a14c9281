import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TabScreen } from '@/components/Screen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Text } from '@/components/Text';
import { useSession } from '@/session/useSession';

import { AboutGroup } from '../components/AboutGroup';
import { ActivityGroup } from '../components/ActivityGroup';
import { AdministrationGroup } from '../components/AdministrationGroup';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { PreferencesGroup } from '../components/PreferencesGroup';
import { ProfileHeader } from '../components/ProfileHeader';
import { SignOutDialog } from '../components/SignOutDialog';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isSignedIn, isStaff, isAdmin } = useSession();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <TabScreen width="full">
      <ScrollView contentContainerClassName="w-full max-w-form gap-6 self-center p-4 pb-6">
        <ProfileHeader />
        {isSignedIn && <ActivityGroup />}
        {isAdmin && <AdministrationGroup />}
        <PreferencesGroup />
        <AboutGroup />
        {isSignedIn && (
          <SettingsGroup title={t('groups.account')}>
            {isStaff && (
              <SettingsRow
                icon="key-outline"
                label={t('password.title')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            )}
            <SettingsRow
              icon="log-out-outline"
              label={t('signOut.label')}
              accessory={null}
              onPress={() => setOpenDialog('signOut')}
            />
            <SettingsRow
              icon="trash-outline"
              label={t('deletion.label')}
              accessory={null}
              isDestructive
              onPress={() => setOpenDialog('deletion')}
            />
          </SettingsGroup>
        )}
        <Text variant="caption" color="muted" className="text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
      <SignOutDialog isVisible={openDialog === 'signOut'} onClose={closeDialog} />
      <DeleteAccountDialog isVisible={openDialog === 'deletion'} onClose={closeDialog} />
    </TabScreen>
  );
}
