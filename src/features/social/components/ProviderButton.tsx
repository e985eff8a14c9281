import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/useTheme';

import type { Provider } from '../services/socialService';
import { ProviderLogo } from './ProviderLogo';

type ProviderButtonProps = {
  provider: Provider['name'];
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
};

/** White in both themes, so that the three providers have equal weight, as Apple requires. */
export function ProviderButton({ provider, isLoading, disabled, onPress }: ProviderButtonProps) {
  const { t } = useTranslation('social');
  const { colors } = useTheme();
  const label = t('continueWith', { provider: t(`providers.${provider}`) });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-control border border-border bg-[#FFFFFF] px-4 py-2',
        disabled && !isLoading && 'opacity-50',
      )}
    >
      <View className="w-6 items-center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors['on-accent']} />
        ) : (
          <ProviderLogo provider={provider} />
        )}
      </View>
      <Text variant="cardTitle" color="on-accent" className="mr-6 flex-1 text-center">
        {label}
      </Text>
    </Touchable>
  );
}
