import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

type PlaybackMessageProps = { icon: IconName; message: string; onRetry?: () => void };

/** Covers a picture that cannot be shown. It belongs inside a DarkSurface. */
export function PlaybackMessage({ icon, message, onRetry }: PlaybackMessageProps) {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 bg-black/80 px-4">
      <Icon name={icon} size={30} color="muted" />
      <Text role="alert" variant="label" maxFontSizeMultiplier={1.5} className="text-center">
        {message}
      </Text>
      {onRetry && (
        <Button variant="text" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

export function PlaybackSpinner() {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <ActivityIndicator aria-label={t('states.loading')} size="large" color="white" />
    </View>
  );
}
