import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { KeyboardLayout } from '@/components/form/KeyboardLayout';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { SocialSignInButtons } from '@/features/social/components/SocialSignInButtons';
import { useScreenParams, useStackNavigation } from '@/navigation/hooks';
import { useSession } from '@/session/useSession';

import { StaffSignInForm } from '../components/StaffSignInForm';
import { openLegalPage } from '../services/legalPages';

/** Room under the password field for an error and the submit button. */
const KEYBOARD_CLEARANCE = 150;

export function SignInScreen() {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const intent = useScreenParams<'SignIn'>()?.intent;
  const { profile, isCitizen } = useSession();
  const displayName = profile?.display_name;
  const shouldStartReport = isCitizen && intent === 'report';

  // Any way of signing in returns to the screen that asked for it.
  useFocusEffect(
    useCallback(() => {
      if (displayName === undefined) return;
      showToast(t('signIn.welcome', { name: displayName }));
      if (shouldStartReport) navigation.replace('NewReport');
      else navigation.goBack();
    }, [displayName, navigation, shouldStartReport, t]),
  );

  return (
    <Screen title={t('signIn.title')} width="full">
      <KeyboardLayout clearance={KEYBOARD_CLEARANCE}>
        <View className="w-full max-w-[440px] gap-6 self-center px-4 py-6">
          <View className="items-center gap-2">
            <Logo size={56} />
            <Text role="heading" variant="title" className="text-center">
              {t('signIn.heading')}
            </Text>
            <Text color="muted" className="text-center">
              {t('signIn.message')}
            </Text>
          </View>
          <SocialSignInButtons />
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-border" />
            <Text role="heading" variant="overline">
              {t('signIn.staff')}
            </Text>
            <View className="h-px flex-1 bg-border" />
          </View>
          <StaffSignInForm />
          <View>
            <Text variant="caption" color="muted" className="text-center">
              {t('signIn.agreement')}
            </Text>
            <View className="flex-row flex-wrap justify-center gap-x-4">
              <Button
                variant="text"
                role="link"
                label={t('rows.terms')}
                onPress={() => openLegalPage('terms')}
              />
              <Button
                variant="text"
                role="link"
                label={t('rows.privacy')}
                onPress={() => openLegalPage('privacy')}
              />
            </View>
          </View>
        </View>
      </KeyboardLayout>
    </Screen>
  );
}
