import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** Explains a denied permission, and leads to where it can be granted. */
export function PermissionNotice({ message, title }: { message: string; title?: string }) {
  const { t } = useTranslation();
  return (
    <Notice color="warning" icon="lock-closed" title={title} message={message}>
      {Platform.OS === 'web' ? (
        <Text variant="caption">{t('states.browserPermission')}</Text>
      ) : (
        <Button
          variant="text"
          label={t('actions.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
